import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { expiresSoonAfter } from '../../libs/passports';
import { Notice } from '../ui';

interface ExpiryWarningProps {
  expiry: string;
  lastFlightDate: string;
}

export function ExpiryWarning({
  expiry,
  lastFlightDate,
}: ExpiryWarningProps): ReactElement | null {
  const { t } = useTranslation('passports');

  return expiresSoonAfter(expiry, lastFlightDate) ? (
    <Notice tone="accent" message={t('expiryWarning')} />
  ) : null;
}
