import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePartyRole } from '../../../components/bookings';
import { Icon, Text, Touchable } from '../../../components/ui';
import { sizes, spacing } from '../../../libs/theme';
import { useCopyText } from '../useCopyText';

interface PassportFieldProps {
  label: string;
  text: string;
  /** What an agent copies: the stored value, such as an ISO date or country code. */
  value: string;
}

export function PassportField({
  label,
  text,
  value,
}: PassportFieldProps): ReactElement {
  const { t } = useTranslation('bookings');
  const copyText = useCopyText();
  const isCopyable = usePartyRole() === 'agent' && value !== '';

  const content = (
    <>
      <View style={styles.label}>
        <Text variant="footnote" color="textMuted" style={styles.labelText}>
          {label}
        </Text>
        {isCopyable && (
          <Icon name="content-copy" size={14} color="accentText" />
        )}
      </View>
      <Text weight="medium">{text || '—'}</Text>
    </>
  );

  return isCopyable ? (
    <Touchable
      aria-label={t('copy', { name: `${label}, ${text}` })}
      onPress={() => copyText(value)}
      style={styles.field}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.field}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { width: '50%', minHeight: sizes.touchTarget, paddingEnd: spacing.sm },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  labelText: { flexShrink: 1 },
});
