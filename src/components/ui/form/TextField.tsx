import { useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type {
  TextInput as NativeTextInput,
  StyleProp,
  ViewStyle,
} from 'react-native';

import { spacing } from '../../../libs/theme';
import { Icon } from '../content/Icon';
import type { IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { FieldError } from './FieldError';
import { TextInput } from './TextInput';
import type { TextInputProps } from './TextInput';
import { useFieldStyles } from './useFieldStyles';

export interface TextFieldProps extends Omit<TextInputProps, 'ref' | 'style'> {
  label: string;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<{ focus: () => void }>;
}

const PASSWORD_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  isLtr: true,
} as const;

export function TextField({
  label,
  error,
  hint,
  icon,
  isPassword = false,
  style,
  inputStyle,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const { t } = useTranslation('components');
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  // As in an empty PickerField, the label fills the box until there is something else to show.
  const showsOnlyLabel = !(
    isFocused ||
    inputProps.value ||
    inputProps.placeholder ||
    inputProps.multiline
  );

  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <View style={[fieldStyles.field, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        <View style={fieldStyles.texts}>
          <Text
            aria-hidden
            variant={showsOnlyLabel ? 'body' : 'footnote'}
            color="textMuted"
          >
            {label}
          </Text>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error ?? hint}
            secureTextEntry={isPassword && !isRevealed}
            style={[
              inputProps.multiline && styles.multiline,
              showsOnlyLabel && StyleSheet.absoluteFill,
              inputStyle,
            ]}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...(isPassword && PASSWORD_INPUT_PROPS)}
            {...inputProps}
          />
        </View>
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            iconSize={22}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </Pressable>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="footnote" color="textMuted" style={fieldStyles.hint}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 60, maxHeight: 200, textAlignVertical: 'top' },
  revealButton: { marginEnd: -spacing.sm },
});
