import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipGroup,
  FieldError,
  FormTextField,
  SectionTitle,
  TextField,
} from '../../../components/ui';
import type { OfferValues } from '../offerValues';
import { ReuseTermsButton } from './ReuseTermsButton';

const WEIGHT_PRESETS = ['0', '20', '23', '30'];

export function BaggageSection({
  canReuseTerms,
}: {
  canReuseTerms: boolean;
}): ReactElement {
  const { t } = useTranslation(['offerEditor', 'trip']);
  const { control } = useFormContext<OfferValues>();
  const { field, fieldState } = useController({
    control,
    name: 'checkedBagKg',
  });
  // Kept as state, so that the input stays while "230" passes through the preset "23".
  const [isTyping, setIsTyping] = useState(false);
  const isOther =
    isTyping || (field.value !== '' && !WEIGHT_PRESETS.includes(field.value));

  function choosePreset(weight: string): void {
    setIsTyping(false);
    field.onChange(weight);
  }

  return (
    <>
      <SectionTitle
        title={t('baggage.title')}
        end={canReuseTerms && <ReuseTermsButton />}
      />
      <ChipGroup>
        {WEIGHT_PRESETS.map(weight => (
          <Chip
            key={weight}
            role="radio"
            label={
              weight === '0'
                ? t('baggage.none')
                : t('trip:weight', { kilograms: Number(weight) })
            }
            isSelected={!isOther && field.value === weight}
            onPress={() => choosePreset(weight)}
          />
        ))}
        <Chip
          role="radio"
          label={t('baggage.other')}
          isSelected={isOther}
          onPress={() => setIsTyping(true)}
        />
      </ChipGroup>
      {isOther ? (
        <TextField
          label={t('baggage.checkedBag')}
          icon="bag-suitcase-outline"
          keyboardType="number-pad"
          returnKeyType="done"
          value={field.value}
          onFocus={() => setIsTyping(true)}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
        />
      ) : (
        <FieldError message={fieldState.error?.message} />
      )}
      <FormTextField
        control={control}
        name="cabinBag"
        label={t('baggage.cabinBag')}
        placeholder={t('baggage.cabinBagExample')}
        icon="bag-carry-on"
        returnKeyType="done"
      />
    </>
  );
}
