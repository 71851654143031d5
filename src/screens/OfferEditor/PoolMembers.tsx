import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Divider, InfoRow, Text } from '../../components/ui';
import { isolateText, useFormatters } from '../../libs/format';
import { spacing } from '../../libs/theme';
import type { PoolMember } from '../../types/api.generated';
import { useHotelNeeds } from './useHotelNeeds';

const COLLAPSED_MEMBER_COUNT = 3;

/** Each member's party and preferred dates, without identity. */
export function PoolMembers({
  members,
}: {
  members: PoolMember[];
}): ReactElement {
  const { t } = useTranslation('offerEditor');
  const { formatTripSummary, joinFacts } = useFormatters();
  const formatHotelNeeds = useHotelNeeds();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMembers = isExpanded
    ? members
    : members.slice(0, COLLAPSED_MEMBER_COUNT);

  return (
    <Card>
      <InfoRow
        icon="account-group"
        tone="info"
        title={t('pool.title')}
        description={t('pool.description')}
      />
      <Divider />
      <View style={styles.members}>
        {visibleMembers.map(({ trip, note }, index) => {
          const details = joinFacts([
            formatHotelNeeds(trip),
            note && isolateText(note),
          ]);
          return (
            <View key={index} accessible>
              <Text variant="subhead" weight="medium">
                {formatTripSummary({ ...trip, cabin: undefined })}
              </Text>
              {details ? (
                <Text variant="footnote" color="textMuted">
                  {details}
                </Text>
              ) : null}
            </View>
          );
        })}
      </View>
      {visibleMembers.length < members.length && (
        <Button
          label={t('pool.showAll')}
          variant="subtle"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ members: { gap: spacing.sm } });
