import { NOTIFICATION_TYPES, notificationSchema } from '@jianglin/contract';
import type { NotificationTarget, NotificationType } from '@jianglin/contract';

/** The server marks a chat's notifications as read together with its messages. */
export type NotifiedScreen = Exclude<NotificationTarget, 'chat'>;

/** Lists the notification types that tell the viewer of `screen` nothing new. */
export function listTypesShownOn(screen: NotifiedScreen): NotificationType[] {
  return notificationSchema.shape.type.options.filter((type) => {
    const { target, category } = NOTIFICATION_TYPES[type];
    if (target === screen) return true;
    // An order supersedes the request, job and quotes that led to it.
    if (screen === 'order') return target === 'request' || target === 'job';
    return screen === 'feed' && category === 'newJobs';
  });
}
