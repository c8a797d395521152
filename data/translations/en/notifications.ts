import type { notifications as zh } from '../zh/notifications';

export const notifications: typeof zh = {
  unread: '{{countText}} unread',
  allRead: "You're up to date",
  markAllRead: 'Mark all read',
  manage: 'Manage',
  dismiss: 'Dismiss',
  dismissNotice: 'Dismiss: {{title}}',
  unreadMark: 'Unread',
  filterLabel: 'Kind of notification',
  filters: {
    all: 'All',
    unread: 'Unread',
    newJobs: 'New jobs',
    quotes: 'Quotes',
    orders: 'Orders',
    chat: 'Messages',
    account: 'Account',
  },
  empty: {
    title: 'No notifications yet',
    message: 'New quotes, jobs and order updates will appear here.',
  },
  emptyFilter: { title: 'None of this kind', action: 'Show all' },
  settings: {
    title: 'Notification settings',
    hint: 'What you switch off still appears in Notifications, without an alert. Verification and report results always alert.',
    categories: {
      newJobs: { title: 'New jobs nearby', description: 'In your trades and service area' },
      quotes: { title: 'Quotes', description: 'New, declined or expired' },
      orders: { title: 'Orders', description: 'Progress, changes and reviews' },
      chat: { title: 'Chat messages', description: 'Text and photos' },
    },
    quietHours: {
      title: 'Quiet hours',
      description: 'Silences new jobs only',
      startHour: 'From',
      endHour: 'Until',
      sameDay: 'Daily from {{start}} to {{end}}, China time',
      overnight: 'Daily from {{start}} to {{end}} the next day, China time',
    },
  },
};
