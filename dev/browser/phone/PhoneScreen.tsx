import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Direction } from '../../../src/services/layoutDirection.service';
import './phone.css';
import { usePhoneMetrics } from './usePhoneMetrics';

interface PhoneScreenProps {
  direction: Direction;
  children: ReactNode;
}

/** Draws a status bar and a home indicator over the app, so that overlaps are visible. */
export function PhoneScreen({
  direction,
  children,
}: PhoneScreenProps): ReactElement {
  const { insets } = usePhoneMetrics();
  // react-native-web resolves start and end styles from the nearest dir prop.
  const webProps = { dir: direction };

  return (
    <>
      <View style={styles.app} {...webProps}>
        {children}
      </View>
      <div className="system-bar status-bar" style={{ height: insets.top }} />
      {insets.bottom > 0 && <div className="system-bar home-indicator" />}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
