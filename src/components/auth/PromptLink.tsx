import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../libs/theme';
import { Button, Text, type ButtonProps } from '../ui';

interface PromptLinkProps extends ButtonProps {
  prompt: string;
}

/** A question followed by the text button that answers it. */
export function PromptLink({
  prompt,
  ...buttonProps
}: PromptLinkProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="subhead" color="textMuted">
        {prompt}
      </Text>
      <Button
        variant="text"
        size="small"
        style={styles.button}
        {...buttonProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    // The touch target is taller than its text, and supplies the spacing.
    marginVertical: -spacing.md / 2,
  },
  button: { paddingHorizontal: 6 },
});
