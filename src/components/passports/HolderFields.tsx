import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addDays } from '../../libs/format';
import type { AgeGroup, PassportRules } from '../../libs/passports';
import { spacing } from '../../libs/theme';
import { DateField } from '../pickers';
import { FieldError, FormTextField, SegmentedControl, Text } from '../ui';
import { PASSPORT_INPUT_PROPS, usePickerProps } from './fieldProps';
import type { PassportFormState } from './usePassportForm';

const SEXES = ['F', 'M', 'X'] as const;

/** The date picker opens at this age, in years. */
const TYPICAL_AGES: Record<AgeGroup, number> = {
  adult: 35,
  child: 6,
  infant: 1,
};

interface HolderFieldsProps {
  form: PassportFormState;
  rules: PassportRules;
}

export function HolderFields({ form, rules }: HolderFieldsProps): ReactElement {
  const { t } = useTranslation('passports');
  const birthDate = usePickerProps(form, 'birthDate');
  const sex = usePickerProps(form, 'sex');

  return (
    <>
      <FormTextField
        {...PASSPORT_INPUT_PROPS}
        control={form.control}
        name="givenName"
        label={t('fields.givenName')}
        placeholder={t('placeholders.name')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('familyName')}
      />
      <FormTextField
        {...PASSPORT_INPUT_PROPS}
        control={form.control}
        name="familyName"
        label={t('fields.familyName')}
        placeholder={t('placeholders.name')}
        hint={t('singleNameHint')}
        returnKeyType="done"
      />
      <DateField
        {...birthDate}
        label={t('fields.birthDate')}
        placeholder={t('placeholders.date')}
        initialDate={addDays(rules.today, -365 * TYPICAL_AGES[rules.ageGroup])}
        maximumDate={rules.today}
      />
      <View style={styles.sex}>
        <Text
          aria-hidden
          variant="footnote"
          color="textMuted"
          style={styles.label}
        >
          {t('sexAsPrinted')}
        </Text>
        <SegmentedControl
          accessibilityLabel={t('sexAsPrinted')}
          options={SEXES.map(value => ({ value, label: t(`sex.${value}`) }))}
          value={sex.value}
          onChange={sex.onChange}
        />
        <FieldError message={sex.error} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sex: { gap: spacing.xs },
  label: { paddingHorizontal: spacing.xs },
});
