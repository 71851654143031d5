export { NotificationBell } from './NotificationBell';
export { UnreadBadge } from './UnreadBadge';
