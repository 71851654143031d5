import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { shadows, sizes, spacing } from '../../../libs/theme';
import { Button } from './Button';
import type { ButtonProps } from './Button';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_INSET = sizes.button + 2 * spacing.lg;

export function FloatingButton(
  props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>,
): ReactElement {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.lg,
    boxShadow: shadows.floating,
  },
});
