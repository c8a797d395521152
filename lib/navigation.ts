import type { Role } from '@jianglin/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  MyRequests: undefined;
  JobFeed: undefined;
  MyJobs: undefined;
  OperatorQueue: undefined;
  CatalogueEditor: undefined;
  Messages: undefined;
  Profile: undefined;
};
export type TabName = keyof TabParamList;

export const ROLE_TABS: Record<Role, readonly [TabName, ...TabName[]]> = {
  customer: ['Home', 'MyRequests', 'Messages', 'Profile'],
  worker: ['JobFeed', 'MyJobs', 'Messages', 'Profile'],
  operator: ['OperatorQueue', 'CatalogueEditor', 'Profile'],
};

export type StackParamList = {
  Introduction: undefined;
  SignIn: undefined;
  /** `phone` is E.164; `resendAt` is an ISO 8601 time on the server's clock. */
  Code: { phone: string; resendAt: string };
  Legal: { document: 'terms' | 'privacy' };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  TradeGroup: { groupId: string };
  PostRequest:
    | { tradeId?: string; draftId?: string; editRequestId?: string; copyRequestId?: string }
    | undefined;
  RequestDetail: { requestId: string };
  Addresses: undefined;

  JobDetail: { requestId: string };
  WorkerOnboarding: undefined;
  WorkerDetail: { userId: string };
  Certificates: undefined;

  OrderDetail: { orderId: string };
  Review: { orderId: string };
  Report: { orderId: string };
  Chat: { orderId: string };

  Notifications: undefined;
  EditProfile: undefined;
  NotificationSettings: undefined;
  BlockedUsers: undefined;
  Support: undefined;
  About: undefined;

  /** With `queue`, a decision opens that queue's next case. */
  WorkerCase: { userId: string; queue?: 'workers' };
  OrderCase: { orderId: string; reportId?: string; queue?: 'disputes' | 'reports' };
  CertificateCase: { certificateId: string };
  FlagCase: { flagId: string };
  Lookup: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
