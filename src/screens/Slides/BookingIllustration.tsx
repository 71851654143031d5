import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, InfoRow } from '../../components/ui';

const ROWS = [
  { key: 'licenceChecked', icon: 'check-decagram', tone: 'info' },
  { key: 'passportPrivate', icon: 'shield-lock-outline', tone: 'success' },
  { key: 'ticketsIssued', icon: 'ticket-confirmation-outline', tone: 'accent' },
] as const;

export function BookingIllustration(): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <Card>
      {ROWS.map(({ key, icon, tone }) => (
        <InfoRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`slides.${key}`)}
          end={<Icon name="check" size={22} color="success" />}
        />
      ))}
    </Card>
  );
}
