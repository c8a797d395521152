import type { auth as zh } from '../zh/auth';

export const auth: typeof zh = {
  otherLanguage: '中文',
  terms: 'Terms of Service',
  privacy: 'Privacy Policy',
  introduction: {
    skip: 'Skip',
    next: 'Next',
    start: 'Get started',
    position: 'Slide {{position}} of {{slideCount}}',
    post: {
      title: 'Post a job\nin one step',
      message: 'A leak, a lock or a whole kitchen: workers nearby hear of it at once.',
    },
    quotes: {
      title: 'See quotes,\nthen choose',
      message: 'Every worker is ID-checked. Compare prices and reviews.',
    },
    doorstep: {
      title: 'Follow it\nto the finish',
      message: 'The price changes only if you agree, and you confirm the work.',
    },
  },
  consent: {
    title: 'Terms and privacy',
    message:
      'We use your mobile number to sign you in, and the address and photos you give to match you with workers. We ask for location and camera only when you use them. Nothing is collected until you agree.',
    agree: 'Agree and continue',
    decline: 'Not now',
  },
  signIn: {
    title: 'Sign in',
    message: 'We text you a code. A new number gets a new account.',
    phone: 'Mobile number',
    phonePlaceholder: '11 digits',
    sendCode: 'Send code',
    expired: 'You were signed out. Sign in again.',
  },
  code: {
    title: 'Enter the code',
    message: 'We sent a {{digitCount}}-digit code to {{phone}}',
    label: 'Verification code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendCountdown: 'Send a new code in {{seconds}} s',
    resent: 'A new code is on its way',
  },
  role: {
    title: 'How will you use Jianglin?',
    message: 'You can add the other role later in Profile.',
    signOut: 'Use another number',
    customer: {
      title: 'Customer',
      message: 'Post a request, compare quotes and choose who comes.',
      tags: ['Repairs', 'Renovation', 'Cleaning'],
    },
    worker: {
      title: 'Worker',
      message: 'Get verified, then quote on jobs in your trades.',
      tags: ['Jobs nearby', 'Your own prices'],
    },
  },
};
