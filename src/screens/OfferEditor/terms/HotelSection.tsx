import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StarsField } from '../../../components/pickers';
import {
  Chip,
  ChipGroup,
  FieldError,
  FormTextField,
  SectionTitle,
} from '../../../components/ui';
import type { Board } from '../../../types/api.generated';
import type { OfferValues } from '../offerValues';

const BOARDS: Board[] = [
  'room_only',
  'breakfast',
  'half_board',
  'full_board',
  'all_inclusive',
];

export function HotelSection(): ReactElement {
  const { t } = useTranslation(['offerEditor', 'trip']);
  const { control } = useFormContext<OfferValues>();
  const stars = useController({ control, name: 'hotelStars' });
  const board = useController({ control, name: 'board' });

  return (
    <>
      <SectionTitle title={t('hotel.title')} />
      <FormTextField
        control={control}
        name="hotelName"
        label={t('hotel.name')}
        icon="bed-outline"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <StarsField
        label={t('hotel.stars')}
        value={stars.field.value}
        onChange={stars.field.onChange}
        error={stars.fieldState.error?.message}
      />
      <ChipGroup>
        {BOARDS.map(value => (
          <Chip
            key={value}
            role="radio"
            label={t(`trip:board.${value}`)}
            isSelected={board.field.value === value}
            onPress={() => board.field.onChange(value)}
          />
        ))}
      </ChipGroup>
      <FieldError message={board.fieldState.error?.message} />
    </>
  );
}
