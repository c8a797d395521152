import { auth } from './auth';
import { chat } from './chat';
import { common } from './common';
import { customer } from './customer';
import { location } from './location';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { operator } from './operator';
import { orders } from './orders';
import { photos } from './photos';
import { profile } from './profile';
import { requests } from './requests';
import { support } from './support';
import { trades } from './trades';
import { worker } from './worker';

export const en = {
  auth,
  chat,
  common,
  customer,
  location,
  moderation,
  notifications,
  operator,
  orders,
  photos,
  profile,
  requests,
  support,
  trades,
  worker,
};
