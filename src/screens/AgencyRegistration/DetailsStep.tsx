import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormTextField, InfoRow } from '../../components/ui';
import type { RegistrationForm } from './useRegistrationForm';

export function DetailsStep({
  form,
}: {
  form: RegistrationForm;
}): ReactElement {
  const { t } = useTranslation('agency');

  return (
    <>
      <FormTextField
        control={form.control}
        name="legalName"
        label={t('legalName')}
        icon="storefront-outline"
        autoComplete="organization"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('licenceNumber')}
      />
      <FormTextField
        control={form.control}
        name="licenceNumber"
        label={t('licenceNumber')}
        icon="certificate-outline"
        isLtr
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('authority')}
      />
      <FormTextField
        control={form.control}
        name="authority"
        label={t('authority')}
        hint={t('registration.authorityHint')}
        icon="bank-outline"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={form.submitForm}
      />
      <Card>
        <InfoRow
          icon="check-decagram"
          tone="info"
          title={t('registration.publicTitle')}
          description={t('registration.publicMessage')}
        />
      </Card>
    </>
  );
}
