import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../libs/theme';
import type { Privacy } from '../../types/api.generated';
import { OptionCard } from '../ui';
import type { TripValues } from './tripValues';

export const PRIVACY_ICONS = {
  private: 'account-outline',
  pool: 'account-group-outline',
} as const;

interface PrivacyOptionsProps {
  order: Privacy[];
  poolLabel: string;
  poolDescription: string;
}

export function PrivacyOptions({
  order,
  poolLabel,
  poolDescription,
}: PrivacyOptionsProps): ReactElement {
  const { t } = useTranslation('newRequest');
  const { field } = useController<TripValues, 'privacy'>({ name: 'privacy' });
  const texts = {
    private: {
      label: t('privacy.private.label'),
      description: t('privacy.private.description'),
    },
    pool: { label: poolLabel, description: poolDescription },
  };

  return (
    <View role="radiogroup" style={styles.options}>
      {order.map(privacy => (
        <OptionCard
          key={privacy}
          {...texts[privacy]}
          icon={PRIVACY_ICONS[privacy]}
          isSelected={field.value === privacy}
          onPress={() => field.onChange(privacy)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
