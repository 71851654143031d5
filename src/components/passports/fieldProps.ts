import { useController } from 'react-hook-form';
import type { PassportValues } from '../../libs/passports';
import type { PassportFormState } from './usePassportForm';

/** Keeps passport text out of the keyboard's dictionary and the system's autofill store. */
export const PASSPORT_INPUT_PROPS = {
  isLtr: true,
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  keyboardType: 'ascii-capable',
} as const;

interface PickerProps {
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

/** Binds a picker to the field `name`. A picker has no blur event, so each choice validates it. */
export function usePickerProps(
  { control, setValue }: PassportFormState,
  name: keyof PassportValues,
): PickerProps {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    error: fieldState.error?.message,
    onChange: value =>
      setValue(name, value, { shouldDirty: true, shouldValidate: true }),
  };
}
