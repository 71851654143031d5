import { useState, type ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { normalizeDigits } from '../../libs/format';
import { CODE_LENGTH, type ApiForm } from '../../libs/forms';
import { useLocale } from '../../libs/i18n';
import { fontFamilies, spacing } from '../../libs/theme';
import { FieldError, Text, TextInput } from '../ui';
import { useFieldStyles } from '../ui/form/useFieldStyles';

interface CodeFieldProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  name: FieldPath<Values>;
  /** Called when the last digit is entered. */
  onComplete: () => void;
}

/** One box per digit, under a single transparent input, so that paste and autofill work. */
export function CodeField<Values extends FieldValues>({
  form,
  name,
  onComplete,
}: CodeFieldProps<Values>): ReactElement {
  const fieldStyles = useFieldStyles();
  const { t } = useTranslation('auth');
  const { isRtl } = useLocale();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);
  const code: string = field.value;
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);

  function handleChangeText(text: string): void {
    const digits = normalizeDigits(text).replace(/\D/g, '');
    // Digits that are typed or pasted after a complete code start a new one.
    const startIndex =
      code.length === CODE_LENGTH && digits.length > CODE_LENGTH
        ? CODE_LENGTH
        : 0;
    const nextCode = digits.slice(startIndex, startIndex + CODE_LENGTH);
    field.onChange(nextCode);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      onComplete();
    }
  }

  return (
    <View style={fieldStyles.field}>
      <Text
        aria-hidden
        variant="footnote"
        color="textMuted"
        style={fieldStyles.hint}
      >
        {t('code.label')}
      </Text>
      <View>
        <View aria-hidden style={[styles.boxes, isRtl && styles.reversed]}>
          {Array.from({ length: CODE_LENGTH }, (_value, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.box,
                fieldState.invalid && fieldStyles.invalid,
                isFocused && index === activeIndex && fieldStyles.focused,
              ]}
            >
              <Text
                variant="display"
                maxFontSizeMultiplier={1.5}
                style={styles.digit}
              >
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={field.ref}
          aria-label={t('code.label')}
          accessibilityHint={fieldState.error?.message}
          value={code}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          selection={{ start: code.length, end: code.length }}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  // Digits read from left to right in Arabic too.
  reversed: { flexDirection: 'row-reverse' },
  box: { flex: 1, justifyContent: 'center', paddingHorizontal: 0 },
  digit: { fontFamily: fontFamilies.latin.semibold },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
});
