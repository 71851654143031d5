import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import type { ComponentType, ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import type { TextInputProps as NativeTextInputProps } from 'react-native';

import { useLocale } from '../../../libs/i18n';
import { fontFamilies, MAX_FONT_SCALE, useTheme } from '../../../libs/theme';
import { IsInSheetContext } from '../sheets/IsInSheetContext';

export interface TextInputProps extends NativeTextInputProps {
  /** Keeps the typed text left to right in an RTL layout: email addresses, codes, phone numbers. */
  isLtr?: boolean;
  ref?: Ref<NativeTextInput>;
}

/** An input without a box or label, in the current language's font and alignment. */
export function TextInput({
  isLtr = false,
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { isRtl } = useLocale();
  const fonts = isRtl ? fontFamilies.arabic : fontFamilies.latin;
  // A sheet moves clear of the keyboard only for its own input component.
  const Input = (
    useContext(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<TextInputProps>;

  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[
        styles.input,
        isRtl ? styles.rtlLayout : styles.ltrLayout,
        isLtr && styles.ltrText,
        {
          color: colors.text,
          fontFamily: inputProps.value ? fonts.medium : fonts.regular,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 24, padding: 0, fontSize: 16 },
  // Unlike Text, TextInput does not mirror its alignment.
  ltrLayout: { textAlign: 'left' },
  rtlLayout: { textAlign: 'right' },
  ltrText: { writingDirection: 'ltr' },
});
