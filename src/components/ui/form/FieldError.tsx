import { useContext, useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIosAnnouncement } from '../../../libs/hooks/useIosAnnouncement';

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
  const viewRef = useRef<View>(null);

  useIosAnnouncement(message);
  useEffect(() => {
    const view = viewRef.current;
    if (!view) {
      return;
    }
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [errorViews, message]);

  if (!message) {
    return null;
  }
  return (
    <View
      ref={viewRef}
      accessible
      role="alert"
      aria-live="polite"
      style={styles.row}
    >
      <Icon
        name="alert-circle-outline"
        size={16}
        color="danger"
        alignWith="footnote"
      />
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
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  message: { flex: 1 },
});
