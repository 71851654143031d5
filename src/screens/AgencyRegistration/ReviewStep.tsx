import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, LicenceDetails } from '../../components/agency';
import { Card, Notice } from '../../components/ui';
import type { RegistrationForm } from './useRegistrationForm';

export function ReviewStep({ form }: { form: RegistrationForm }): ReactElement {
  const { t } = useTranslation('agency');
  const values = form.getValues();

  return (
    <>
      <Card>
        <LicenceDetails agency={values} />
        <DetailRow
          icon="file-document-outline"
          label={t('licenceFile')}
          value={values.licenceFileName || t('upload.previousFile')}
        />
      </Card>
      <Notice
        tone="info"
        title={t('registration.nextTitle')}
        message={t('registration.nextMessage')}
      />
    </>
  );
}
