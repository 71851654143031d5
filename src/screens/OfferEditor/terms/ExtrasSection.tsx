import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipGroup,
  FieldError,
  SectionTitle,
  Sheet,
  useSheet,
} from '../../../components/ui';
import type { OfferValues } from '../offerValues';
import { CustomItemForm } from './CustomItemForm';

const COMMON_ITEMS = {
  inclusions: [
    'meals',
    'seatChoice',
    'transfers',
    'insurance',
    'visa',
    'lounge',
  ],
  exclusions: [
    'visa',
    'seatChoice',
    'meals',
    'insurance',
    'transfers',
    'touristTax',
  ],
} as const;

/** The chips of an offer's inclusions or exclusions: common items, and any that the agent adds. */
export function ExtrasSection({
  name,
}: {
  name: 'inclusions' | 'exclusions';
}): ReactElement {
  const { t } = useTranslation(['offerEditor', 'common']);
  const { control } = useFormContext<OfferValues>();
  const { field, fieldState } = useController({ control, name });
  const oppositeItems = useWatch({
    control,
    name: name === 'inclusions' ? 'exclusions' : 'inclusions',
  });
  const sheet = useSheet();
  const suggestedItems = COMMON_ITEMS[name]
    .map(key => t(`extras.${key}`))
    .filter(item => !oppositeItems.includes(item));

  function toggleItem(item: string): void {
    field.onChange(
      field.value.includes(item)
        ? field.value.filter(value => value !== item)
        : [...field.value, item],
    );
  }

  function addCustomItem(item: string): void {
    field.onChange([...new Set([...field.value, item])]);
    sheet.close();
  }

  return (
    <>
      <SectionTitle title={t(`${name}.title`)} />
      <ChipGroup>
        {[...new Set([...suggestedItems, ...field.value])].map(item => (
          <Chip
            key={item}
            role="checkbox"
            label={item}
            accessibilityLabel={`${t(`${name}.title`)}: ${item}`}
            isSelected={field.value.includes(item)}
            onPress={() => toggleItem(item)}
          />
        ))}
        <Chip
          label={t('common:add')}
          accessibilityLabel={t(`${name}.add`)}
          icon="plus"
          onPress={sheet.open}
        />
      </ChipGroup>
      <FieldError message={fieldState.error?.message} />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t(`${name}.add`)}
      >
        <CustomItemForm label={t(`${name}.field`)} onAdd={addCustomItem} />
      </Sheet>
    </>
  );
}
