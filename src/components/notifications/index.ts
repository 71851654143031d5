export { NotificationBanner } from './NotificationBanner';
export { NotificationBell } from './NotificationBell';
export { UnreadBadge } from './UnreadBadge';
export { useNotificationContent } from './useNotificationContent';
