import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isolateText, useFormatters } from '../../libs/format';
import { spacing } from '../../libs/theme';
import type { Agency } from '../../types/api.generated';
import { AgencyAvatar } from '../offers';
import { Card, Icon, Text } from '../ui';
import { AgencyStatusBadge } from './AgencyStatusBadge';

interface AgencyCardProps {
  agency: Agency;
  onPress: () => void;
}

/** An agency in a reviewer's list. */
export function AgencyCard({ agency, onPress }: AgencyCardProps): ReactElement {
  const { t } = useTranslation('reviewer');
  const { formatDate } = useFormatters();

  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <AgencyAvatar agencyId={agency.id} name={agency.legalName} />
        <View style={styles.texts}>
          <Text variant="headline" numberOfLines={2}>
            {isolateText(agency.legalName)}
          </Text>
          <Text variant="footnote" weight="medium" numberOfLines={1}>
            {isolateText(agency.licenceNumber)}
          </Text>
          <Text variant="footnote" color="textMuted" numberOfLines={2}>
            {isolateText(agency.authority)}
          </Text>
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </View>
      <View style={[styles.row, styles.statusRow]}>
        <AgencyStatusBadge status={agency.status} />
        <Text variant="footnote" color="textMuted">
          {t('submittedOn', { date: formatDate(agency.submittedAt) })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statusRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  texts: { flex: 1 },
});
