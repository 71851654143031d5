import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '../../libs/format';
import type { PassportRules } from '../../libs/passports';
import { CountryField, DateField } from '../pickers';
import { FormTextField } from '../ui';
import { ExpiryWarning } from './ExpiryWarning';
import { PASSPORT_INPUT_PROPS, usePickerProps } from './fieldProps';
import type { PassportFormState } from './usePassportForm';

/** The date picker opens halfway through a ten-year passport. */
const TYPICAL_VALIDITY_DAYS = 5 * 365;

interface DocumentFieldsProps {
  form: PassportFormState;
  rules: PassportRules;
}

export function DocumentFields({
  form,
  rules,
}: DocumentFieldsProps): ReactElement {
  const { t } = useTranslation('passports');
  const nationality = usePickerProps(form, 'nationality');
  const issuingCountry = usePickerProps(form, 'issuingCountry');
  const expiry = usePickerProps(form, 'expiry');

  // The issuing country follows the nationality until the user makes them differ.
  function changeNationality(countryCode: string): void {
    if (issuingCountry.value === nationality.value) {
      issuingCountry.onChange(countryCode);
    }
    nationality.onChange(countryCode);
  }

  return (
    <>
      <FormTextField
        {...PASSPORT_INPUT_PROPS}
        control={form.control}
        name="number"
        label={t('fields.number')}
        placeholder={t('placeholders.number')}
        icon="passport"
        returnKeyType="done"
      />
      <DateField
        {...expiry}
        label={t('fields.expiry')}
        placeholder={t('placeholders.date')}
        initialDate={addDays(rules.today, TYPICAL_VALIDITY_DAYS)}
      />
      <ExpiryWarning
        expiry={expiry.value}
        lastFlightDate={rules.lastFlightDate}
      />
      <CountryField
        {...nationality}
        label={t('fields.nationality')}
        placeholder={t('placeholders.country')}
        icon="flag-outline"
        onChange={changeNationality}
      />
      <CountryField
        {...issuingCountry}
        label={t('fields.issuingCountry')}
        placeholder={t('placeholders.country')}
        icon="earth"
      />
    </>
  );
}
