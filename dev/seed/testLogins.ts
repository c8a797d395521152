import type { Role } from '@jianglin/contract';

export interface TestLogin {
  phone: string;
  role: Role;
  displayName: string;
  description: string;
}

/** Invented people. 演示 in each name marks it as demo data. */
export const TEST_LOGINS = {
  operator: {
    phone: '13900000001',
    role: 'operator',
    displayName: '运营（演示）',
    description: 'operator, with a case of each kind',
  },
  customer: {
    phone: '13900000002',
    role: 'customer',
    displayName: '林女士（演示）',
    description: 'customer in Xihu, Hangzhou, with jobs in every state',
  },
  plumber: {
    phone: '13900000003',
    role: 'worker',
    displayName: '王师傅（演示）',
    description: 'verified worker, with orders and reviews',
  },
  handyman: {
    phone: '13900000004',
    role: 'worker',
    displayName: '李师傅（演示）',
    description: 'verified worker',
  },
  electrician: {
    phone: '13900000005',
    role: 'worker',
    displayName: '赵师傅（演示）',
    description: 'verified worker',
  },
  applicant: {
    phone: '13900000006',
    role: 'worker',
    displayName: '周师傅（演示）',
    description: 'worker awaiting verification',
  },
  rejected: {
    phone: '13900000007',
    role: 'worker',
    displayName: '孙师傅（演示）',
    description: 'rejected worker',
  },
  neighbour: {
    phone: '13900000008',
    role: 'customer',
    displayName: '陈先生（演示）',
    description: 'second customer',
  },
} satisfies Record<string, TestLogin>;
