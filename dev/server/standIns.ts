import type { Clock, Sender, ServerSettings } from '@jianglin/server/core/ports';

const MAX_RECORDED_MESSAGES = 10_000;

/** The telephone numbers are not in service. */
export const DEV_SETTINGS: ServerSettings = {
  secretKey: 'development-only-secret-key',
  relaySecret: 'development-only-relay-secret',
  relayNumber: '400-000-0001',
  hotline: '400-000-0000',
  operatorEmail: 'operators@example.com',
  companyName: '匠邻演示公司（Demo）',
  icpFilingNumber: '演示ICP备00000000号',
  trustedProxies: [],
  logLevel: 'warn',
};

export class MovableClock implements Clock {
  private offsetMs = 0;

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  addSeconds(seconds: number): void {
    this.offsetMs += seconds * 1000;
  }
}

export class RecordingSender<Message> implements Sender<Message> {
  readonly messages: Message[] = [];
  onMessage?: (message: Message) => void;

  async send(message: Message): Promise<void> {
    this.messages.push(message);
    if (this.messages.length > MAX_RECORDED_MESSAGES) this.messages.shift();
    this.onMessage?.(message);
  }
}
