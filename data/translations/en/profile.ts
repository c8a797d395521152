import type { profile as zh } from '../zh/profile';

export const profile: typeof zh = {
  roles: { customer: 'Customer', worker: 'Worker', operator: 'Operator' },
  sections: { settings: 'Settings', help: 'Support', account: 'Account and privacy' },
  addresses: { title: 'Saved addresses', description: 'Fill in a request with one tap' },
  workerProfile: {
    title: 'Worker profile',
    description: 'ID, trades and service area',
    missing: 'Get verified to take jobs',
  },
  workerPage: { title: 'My page', description: 'What customers see of you' },
  certificates: { title: 'Certificates', description: 'Shown once checked' },
  lookupDescription: 'By order or mobile number',
  switchRole: {
    customer: 'Switch to customer',
    worker: 'Switch to worker',
    operator: 'Switch to operator',
  },
  roleDescriptions: {
    customer: 'Post requests and get quotes',
    worker: 'Quote on jobs near you',
    operator: 'Verify workers, settle disputes',
  },
  addRole: {
    customer: 'Become a customer',
    worker: 'Become a worker',
    message: 'Both roles share this account. Switch between them in Profile at any time.',
    confirm: 'Add role',
  },
  notifications: 'Notification settings',
  language: { title: 'Language', device: 'Same as phone', zh: '简体中文', en: 'English' },
  largeText: { title: 'Large text', description: 'Bigger words and buttons' },
  help: 'Help',
  about: 'About Jianglin',
  blockedUsers: 'Blocked users',
  exportData: { title: 'Export my data', description: 'Profile, orders and messages' },
  signOut: {
    title: 'Sign out',
    question: 'Sign out?',
    message:
      'Drafts and unsent messages are cleared from this phone. Your orders are not affected.',
  },
  deletion: {
    title: 'Delete account',
    erasedTitle: 'What is erased',
    erased: [
      'Your number, names, addresses and locations',
      'Your photos, documents and chat messages',
      'Open requests are cancelled and quotes withdrawn',
    ],
    keptTitle: 'What stays',
    kept: [
      'Past orders and reviews, under the name “Former user”',
      'Any suspension, even if you join again',
    ],
    acknowledgement: 'I understand this cannot be undone',
    submit: 'Delete my account',
    done: 'Your account has been deleted',
    activeOrderHint:
      'Every order, as a customer or as a worker, must first be completed or cancelled.',
    viewOrders: 'View my orders',
  },
  edit: {
    title: 'Edit profile',
    photo: 'Photo',
    name: 'Name',
    nameHint: 'Shown on orders, chats and reviews',
    phone: 'Mobile number',
    phoneHint: 'Never shown to other users',
    saved: 'Profile saved',
  },
};
