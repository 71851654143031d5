import { useTranslation } from 'react-i18next';
import { isolateText, useFormatters } from '../../libs/format';
import type { Tone } from '../../libs/theme';
import type { Notification, NotificationType } from '../../types/api.generated';
import type { IconName } from '../ui';

interface NotificationContent {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
}

const ICONS_BY_TYPE: Record<
  NotificationType,
  Pick<NotificationContent, 'icon' | 'tone'>
> = {
  offer_created: { icon: 'tag-outline', tone: 'accent' },
  offer_revised: { icon: 'tag-edit-outline', tone: 'info' },
  window_closed: { icon: 'timer-check-outline', tone: 'accent' },
  selection_deadline: { icon: 'timer-alert-outline', tone: 'danger' },
  offer_selected: { icon: 'trophy-outline', tone: 'success' },
  offer_lost: { icon: 'tag-off-outline', tone: 'neutral' },
  payment_instructions: { icon: 'bank-outline', tone: 'accent' },
  passports_corrected: { icon: 'passport', tone: 'info' },
  attachment_added: { icon: 'file-document-outline', tone: 'info' },
  booking_paid: { icon: 'cash-check', tone: 'success' },
  booking_ticketed: { icon: 'ticket-confirmation-outline', tone: 'success' },
  booking_cancelled: { icon: 'close-circle-outline', tone: 'danger' },
  message: { icon: 'message-text-outline', tone: 'info' },
  agency_verified: { icon: 'check-decagram', tone: 'info' },
  agency_rejected: { icon: 'file-alert-outline', tone: 'danger' },
  agency_suspended: { icon: 'pause-circle-outline', tone: 'danger' },
};

/** What the notification list and the banner show for `notification`. */
export function useNotificationContent({
  type,
  destination,
  agencyName,
  price,
}: Notification): NotificationContent {
  const { t } = useTranslation('notifications');
  const { formatCity, formatPrice } = useFormatters();
  const values = {
    city: destination && formatCity(destination),
    agency: agencyName ? isolateText(agencyName) : t('deletedAgency'),
    price: price && formatPrice(price.amount, price.currency),
  };

  return {
    ...ICONS_BY_TYPE[type],
    title: t(`type.${type}.title`, values),
    description: t(`type.${type}.body`, values),
  };
}
