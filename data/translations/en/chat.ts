import type { chat as zh } from '../zh/chat';

export const chat: typeof zh = {
  title: 'Chat',
  party: { customer: 'Customer', worker: 'Worker' },
  call: 'Call',
  viewOrder: 'View order',
  reconnecting: 'Reconnecting… Keep writing',
  photo: 'Photo',
  viewPhoto: 'View photo from {{name}}',
  you: 'you',
  spokenMessage: 'From {{name}}: {{text}}',
  erased: 'Erased when the account was deleted',
  status: { sending: 'Sending…', sent: 'Sent', read: 'Read' },
  notSent: 'Not sent: {{reason}}',
  resend: 'Resend',
  remove: 'Remove',
  removeTitle: 'Remove this unsent message?',
  newMessages_one: '{{count}} new message',
  newMessages_other: '{{count}} new messages',
  latest: 'Back to latest',
  earlierWhenOnline: 'Earlier messages load once connected',
  loadEarlier: 'Load earlier messages',
  notice:
    'A new price or time counts only once it is proposed and accepted in the order. Our staff can read this chat after a dispute or report.',
  empty: {
    title: 'Say hello',
    message: 'Agree when to meet and how to get in, or send a photo.',
    readOnlyTitle: 'No messages',
  },
  closed: 'This chat is closed. For help with the order, call the hotline.',
  composer: {
    label: 'Message',
    placeholder: 'Message',
    send: 'Send',
    sendPhrase: 'Send: {{phrase}}',
  },
  phrases: {
    customer: {
      beforeVisit: [
        'When will you arrive?',
        'Someone is home',
        'Call when you get here',
        'OK, thanks',
      ],
      afterArrival: [
        'OK, thanks',
        'Could you send a photo?',
        'Please call me',
        'Thanks for your work',
      ],
    },
    worker: {
      beforeVisit: [
        'On my way',
        "I'm at the door",
        'Could you send a photo?',
        'Running a little late',
        'OK, got it',
      ],
      afterArrival: [
        'OK, got it',
        'Buying parts, back soon',
        'Please take a look',
        'Ask me any time',
      ],
    },
  },
  threads: {
    emptyTitle: 'No messages yet',
    emptyMessage: {
      customer: 'Once you choose a worker, you can chat here.',
      worker: 'Once a customer chooses you, you can chat here.',
    },
    emptyAction: { customer: 'See my requests', worker: 'Find jobs' },
    unread: '{{unreadCount}} unread',
    noMessages: 'Say hello',
    photo: '[Photo]',
    sending: '[Sending] {{preview}}',
    notSent: '[Not sent] {{preview}}',
  },
  transcript: {
    empty: 'The parties have sent no messages.',
    restricted: 'The chat can be read only once the order is disputed or reported.',
  },
};
