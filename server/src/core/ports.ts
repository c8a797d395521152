import type { AppConfig, PushMessage } from '@jianglin/contract';

export interface Clock {
  getNow(): Date;
}

export interface SmsMessage {
  to: string;
  template: 'sign_in_code';
  params: { code: string; minutes: string };
  text: string;
}

export interface MailMessage {
  /** The same on every retry. */
  id: string;
  to: string;
  subject: string;
  text: string;
}

export interface PushDelivery {
  token: string;
  platform: string;
  title: string;
  body: string;
  /** A notice replaces any earlier one with the same key on the device. */
  collapseKey: string;
  data: PushMessage;
}

/** `send` rejects when the message was not accepted. */
export interface Sender<Message> {
  send(message: Message): Promise<void>;
}

export interface PhotoStore {
  putObject(key: string, content: Buffer): Promise<void>;
  getObject(key: string): Promise<Buffer>;
  /** Succeeds when the object does not exist. */
  deleteObject(key: string): Promise<void>;
}

export interface ServerSettings extends AppConfig {
  secretKey: string;
  relayNumber: string;
  relaySecret: string;
  operatorEmail: string;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  logLevel: string;
}

/** Everything that an entry point hands to `createServer`. */
export interface ServerPorts {
  databaseUrl: string;
  settings: ServerSettings;
  clock: Clock;
  sms: Sender<SmsMessage>;
  mail: Sender<MailMessage>;
  push: Sender<PushDelivery[]>;
  photoStore: PhotoStore;
}
