import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, SectionTitle, SwitchRow } from '../../../components/ui';
import type { OfferValues } from '../offerValues';

export function ConditionsSection(): ReactElement {
  const { t } = useTranslation(['offerEditor', 'trip']);
  const { control } = useFormContext<OfferValues>();
  const { field: refundable } = useController({ control, name: 'refundable' });

  return (
    <>
      <SectionTitle title={t('conditions.title')} />
      <SwitchRow
        label={t('trip:refundable')}
        description={t('conditions.refundableHint')}
        value={refundable.value}
        onChange={refundable.onChange}
      />
      <FormTextField
        control={control}
        name="changeTerms"
        label={t('conditions.changeTerms')}
        placeholder={t('conditions.changeExample')}
        multiline
      />
      <FormTextField
        control={control}
        name="cancellationTerms"
        label={t('conditions.cancellationTerms')}
        placeholder={t('conditions.cancellationExample')}
        multiline
      />
    </>
  );
}
