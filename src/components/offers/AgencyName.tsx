import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../libs/theme';
import { Icon, Text } from '../ui';

interface AgencyNameProps {
  name: string;
  isVerified?: boolean;
}

export function AgencyName({
  name,
  isVerified = true,
}: AgencyNameProps): ReactElement {
  const { t } = useTranslation('offers');
  return (
    <View style={styles.row}>
      <Text weight="semibold" style={styles.name}>
        {name}
      </Text>
      {isVerified && (
        <View accessible role="img" aria-label={t('verified')}>
          <Icon name="check-decagram" size={16} color="info" alignWith="body" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  name: { flexShrink: 1 },
});
