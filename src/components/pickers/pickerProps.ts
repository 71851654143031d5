import type { PickerFieldProps } from '../ui';

/** A sheet that chooses a reference record by its code. */
export interface CodePickerProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  value?: string | null;
  onChange: (code: string) => void;
}

/** A field that shows a reference record and opens its picker. */
export interface CodeFieldProps
  extends Omit<PickerFieldProps, 'value' | 'detail' | 'onPress'> {
  value: string | null | undefined;
  onChange: (code: string) => void;
  /** Defaults to `label`. */
  pickerTitle?: string;
}
