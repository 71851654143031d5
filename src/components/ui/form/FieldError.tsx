import { useCallback, useContext } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../libs/theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { ErrorViewsContext } from './useScrollToFirstError';

interface FieldErrorProps {
  message: string | undefined;
}

/** A field's error message. The enclosing FormScrollView scrolls to the first one. */
export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  const errorViews = useContext(ErrorViewsContext);
  const registerView = useCallback(
    (view: View) => {
      errorViews?.add(view);
      return () => {
        errorViews?.delete(view);
      };
    },
    [errorViews],
  );

  if (!message) {
    return null;
  }
  return (
    <View
      ref={registerView}
      accessible
      role="alert"
      aria-live="polite"
      style={styles.row}
    >
      <Icon name="alert-circle-outline" size={16} color="danger" />
      <Text
        variant="footnote"
        weight="medium"
        color="danger"
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  message: { flex: 1 },
});
