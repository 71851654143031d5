import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Agency } from '../../types/api.generated';
import { DetailRow } from './DetailRow';

interface LicenceDetailsProps {
  agency: Pick<Agency, 'legalName' | 'licenceNumber' | 'authority'>;
  /** Pass false when the screen's heading is the legal name. */
  hasLegalName?: boolean;
}

/** The rows that identify an agency's licence, for use inside a Card. */
export function LicenceDetails({
  agency,
  hasLegalName = true,
}: LicenceDetailsProps): ReactElement {
  const { t } = useTranslation('agency');

  return (
    <>
      {hasLegalName && (
        <DetailRow
          icon="storefront-outline"
          label={t('legalName')}
          value={agency.legalName}
        />
      )}
      <DetailRow
        icon="certificate-outline"
        label={t('licenceNumber')}
        value={agency.licenceNumber}
      />
      <DetailRow
        icon="bank-outline"
        label={t('authority')}
        value={agency.authority}
      />
    </>
  );
}
