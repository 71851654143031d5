import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/ui';
import { CopyButton } from '../CopyButton';
import { StatusCardPanel } from './StatusCard';

export function ReferencePanel({
  reference,
}: {
  reference: string;
}): ReactElement {
  const { t } = useTranslation('bookings');

  return (
    <StatusCardPanel
      button={<CopyButton name={t('reference')} text={reference} />}
    >
      <Text>
        {t('reference')}{' '}
        <Text weight="bold" isLtr>
          {reference}
        </Text>
      </Text>
    </StatusCardPanel>
  );
}
