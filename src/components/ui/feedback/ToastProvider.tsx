import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, shadows, spacing } from '../../../libs/theme';
import { Icon } from '../content/Icon';
import type { IconName } from '../content/Icon';
import { Text } from '../content/Text';

const TOAST_DURATION_MS = 3000;
/** Clears the tab bar and a pinned footer. */
const BOTTOM_OFFSET = 92;

type ShowToast = (message: string, icon?: IconName) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{
    message: string;
    icon: IconName;
  } | null>(null);

  const showToast = useCallback<ShowToast>((message, icon = 'check-circle') => {
    setToast({ message, icon });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.overlay, { bottom: insets.bottom + BOTTOM_OFFSET }]}
        >
          <Animated.View entering={FadeIn} style={styles.toast}>
            <Icon name={toast.icon} size={20} color="onButton" />
            <Text
              variant="subhead"
              weight="medium"
              color="onButton"
              style={styles.message}
            >
              {toast.message}
            </Text>
          </Animated.View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

/** Returns a function that shows and announces a brief confirmation. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.button,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
}));
