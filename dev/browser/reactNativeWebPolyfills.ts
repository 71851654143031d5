import { TextInput } from 'react-native';

// BottomSheetTextInput calls currentlyFocusedInput on blur; react-native-web
// has the same function under its former name only.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});
