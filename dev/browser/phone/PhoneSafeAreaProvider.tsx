import type { PropsWithChildren, ReactElement } from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { usePhoneMetrics } from './usePhoneMetrics';

export function PhoneSafeAreaProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { frame, insets } = usePhoneMetrics();
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
