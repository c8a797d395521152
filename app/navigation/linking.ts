import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';
import type { StackParamList } from '@/lib/navigation';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [createURL('/')],
  // The latest link, so one that arrives while signed out opens after sign-in. The default knows
  // only the link that launched the app, and drops it when a slow phone takes over 150 ms.
  getInitialURL: getLinkingURL,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Introduction: 'welcome',
      SignIn: 'sign-in',
      Code: 'sign-in/code/:phone/:resendAt',
      Legal: 'legal/:document(terms|privacy)',
      Tabs: {
        path: '',
        screens: {
          Home: 'home',
          MyRequests: 'my-requests',
          JobFeed: 'job-feed',
          MyJobs: 'my-jobs',
          OperatorQueue: 'queue',
          CatalogueEditor: 'catalogue-editor',
          Messages: 'messages',
          Profile: 'profile',
        },
      },
      TradeGroup: 'trade-group/:groupId',
      PostRequest: 'post-request',
      RequestDetail: 'request/:requestId',
      Addresses: 'addresses',
      JobDetail: 'job/:requestId',
      WorkerOnboarding: 'worker-onboarding',
      WorkerDetail: 'worker/:userId',
      Certificates: 'certificates',
      OrderDetail: 'order/:orderId',
      Review: 'order/:orderId/review',
      Report: 'order/:orderId/report',
      Chat: 'order/:orderId/chat',
      Notifications: 'inbox',
      EditProfile: 'profile/edit',
      NotificationSettings: 'profile/notifications',
      BlockedUsers: 'profile/blocked',
      Support: 'support',
      About: 'about',
      WorkerCase: 'queue/worker/:userId',
      OrderCase: 'queue/order/:orderId',
      CertificateCase: 'queue/certificate/:certificateId',
      FlagCase: 'queue/flag/:flagId',
      Lookup: 'lookup',
    },
  },
};
