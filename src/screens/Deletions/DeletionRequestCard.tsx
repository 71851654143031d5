import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SubmitButton } from '../../components/data';
import { Badge, Card, InfoRow } from '../../components/ui';
import { isolateLtr, useFormatters } from '../../libs/format';
import { spacing } from '../../libs/theme';
import type { DeletionRequest } from '../../types/api.generated';

interface DeletionRequestCardProps {
  deletionRequest: DeletionRequest;
  onComplete: () => void;
}

export function DeletionRequestCard({
  deletionRequest: { email, role, requestedAt, deadlineAt },
  onComplete,
}: DeletionRequestCardProps): ReactElement {
  const { t } = useTranslation(['reviewer', 'account']);
  const { formatDate, formatShortDate, joinFacts } = useFormatters();

  return (
    <Card>
      <InfoRow
        icon={role === 'agent' ? 'storefront-outline' : 'account-outline'}
        title={isolateLtr(email)}
        description={joinFacts([
          t(`account:role.${role}`),
          t('deletions.requestedOn', { date: formatDate(requestedAt) }),
        ])}
      />
      <View style={styles.row}>
        <Badge
          tone="accent"
          icon="timer-outline"
          label={t('deletions.deadline', { date: formatShortDate(deadlineAt) })}
        />
        <SubmitButton
          variant="outline"
          size="small"
          label={t('deletions.complete')}
          accessibilityLabel={`${t('deletions.complete')}: ${email}`}
          onPress={onComplete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
