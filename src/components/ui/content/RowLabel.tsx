import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Text } from './Text';
import type { TextProps } from './Text';

interface RowLabelProps
  extends Pick<TextProps, 'variant' | 'weight' | 'color'> {
  label: string;
  description: string | undefined;
  style: StyleProp<ViewStyle>;
}

/** A row's label above its muted description. The text props apply to the label. */
export function RowLabel({
  label,
  description,
  style,
  ...textProps
}: RowLabelProps): ReactElement {
  return (
    <View style={style}>
      <Text {...textProps}>{label}</Text>
      {description ? (
        <Text variant="footnote" color="textMuted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
