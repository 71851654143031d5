import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, InfoRow, SectionTitle } from '../../components/ui';
import type { DeletionSummary } from '../../types/api.generated';

const COUNTED_CONSEQUENCES = [
  { name: 'openRequestCount', icon: 'tag-off-outline' },
  { name: 'liveOfferCount', icon: 'tag-off-outline' },
  { name: 'unpaidBookingCount', icon: 'calendar-remove-outline' },
] as const;

const GENERAL_CONSEQUENCES = [
  { name: 'hidden', icon: 'account-off-outline' },
  { name: 'removed', icon: 'trash-can-outline' },
  { name: 'anonymised', icon: 'eye-off-outline' },
] as const;

export function Consequences({
  summary,
}: {
  summary: DeletionSummary;
}): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });

  return (
    <>
      <SectionTitle title={t('heading')} />
      <Card>
        {COUNTED_CONSEQUENCES.filter(({ name }) => summary[name] > 0).map(
          ({ name, icon }) => (
            <InfoRow
              key={name}
              icon={icon}
              tone="danger"
              title={t(name, { count: summary[name] })}
            />
          ),
        )}
        {GENERAL_CONSEQUENCES.map(({ name, icon }) => (
          <InfoRow
            key={name}
            icon={icon}
            title={t(`${name}.title`)}
            description={t(`${name}.description`)}
          />
        ))}
      </Card>
    </>
  );
}
