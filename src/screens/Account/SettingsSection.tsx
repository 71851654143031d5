import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/ui';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({
  title,
  children,
}: SettingsSectionProps): ReactElement {
  return (
    <View>
      <Text role="heading" variant="overline" color="textMuted">
        {title}
      </Text>
      {children}
    </View>
  );
}
