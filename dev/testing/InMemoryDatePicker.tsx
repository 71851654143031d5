import type { ReactElement } from 'react';
import { Button, TextInput, View } from 'react-native';
import type { DatePickerProps } from '../../src/services/datePicker.service';

export const DATE_PICKER_LABEL = 'Date picker';

/**
 * A test picks a local date and time with
 * `fireEvent.changeText(screen.getByLabelText(DATE_PICKER_LABEL), '2027-03-12T13:40')`.
 */
export function InMemoryDatePicker({
  isOpen,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement | null {
  if (!isOpen) {
    return null;
  }
  return (
    <View>
      <TextInput
        accessibilityLabel={DATE_PICKER_LABEL}
        onChangeText={text => onConfirm(new Date(text))}
      />
      <Button title={cancelLabel} onPress={onCancel} />
    </View>
  );
}
