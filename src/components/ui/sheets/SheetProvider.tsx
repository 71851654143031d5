import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useState,
} from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface SheetHost {
  /** The window's inset. A screen's own is 0 while the offline banner is shown. */
  topInset: number;
  /** Hides the screens from screen readers until the returned function is called. */
  registerOpenSheet: () => () => void;
}

const SheetHostContext = createContext<SheetHost | null>(null);

/** Renders the sheets that `children` open, above `children`. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const topInset = useSafeAreaInsets().top;
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isCovered = openSheetCount > 0;

  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);
  const host = useMemo(
    () => ({ topInset, registerOpenSheet }),
    [topInset, registerOpenSheet],
  );

  return (
    <SheetHostContext value={host}>
      <BottomSheetModalProvider>
        {/* `aria-modal` hides only a view's siblings on iOS, and nothing on Android. */}
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetHostContext>
  );
}

export function useSheetHost(): SheetHost {
  const host = useContext(SheetHostContext);
  if (!host) {
    throw new Error('useSheetHost requires a SheetProvider ancestor');
  }
  return host;
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
