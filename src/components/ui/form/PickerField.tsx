import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from '../content/Icon';
import type { IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { FieldError } from './FieldError';
import { useFieldStyles } from './useFieldStyles';

export interface PickerFieldProps {
  label: string;
  value: string | undefined;
  onPress: () => void;
  /** Muted text after the value, such as an airport's name after its city. */
  detail?: string;
  placeholder?: string;
  icon?: IconName;
  hasChevron?: boolean;
  /** The width to keep clear for a control that overlaps the field's end. */
  endInset?: number;
  error?: string;
  hint?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A field that shows a chosen value and opens a picker. Its accessible name is "label: value". */
export function PickerField({
  label,
  value,
  onPress,
  detail,
  placeholder,
  icon,
  hasChevron = false,
  endInset,
  error,
  hint,
  isDisabled = false,
  style,
}: PickerFieldProps): ReactElement {
  const styles = useFieldStyles();

  return (
    <View style={[styles.field, style]}>
      <Touchable
        aria-label={value ? `${label}: ${value} ${detail ?? ''}`.trim() : label}
        accessibilityHint={error ?? hint}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[
          styles.box,
          Boolean(error) && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        <View style={[styles.texts, { paddingEnd: endInset }]}>
          <Text
            variant={value || placeholder ? 'footnote' : 'body'}
            color="textMuted"
          >
            {label}
          </Text>
          {value ? (
            <Text numberOfLines={2}>
              <Text weight="semibold">{value}</Text>
              {detail ? <Text color="textMuted"> {detail}</Text> : null}
            </Text>
          ) : null}
          {!value && placeholder ? (
            <Text color="textMuted">{placeholder}</Text>
          ) : null}
        </View>
        {hasChevron && <Icon name="chevron-down" size={20} />}
      </Touchable>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="footnote" color="textMuted" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
