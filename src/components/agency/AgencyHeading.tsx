import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isolateText } from '../../libs/format';
import { spacing } from '../../libs/theme';
import type { Agency } from '../../types/api.generated';
import { AgencyAvatar } from '../offers';
import { Text } from '../ui';
import { AgencyStatusBadge } from './AgencyStatusBadge';

interface AgencyHeadingProps {
  agency: Pick<Agency, 'id' | 'legalName' | 'status'>;
}

export function AgencyHeading({ agency }: AgencyHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <AgencyAvatar agencyId={agency.id} name={agency.legalName} isLarge />
      <View style={styles.texts}>
        <Text role="heading" variant="display">
          {isolateText(agency.legalName)}
        </Text>
        <AgencyStatusBadge status={agency.status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1, gap: spacing.xs },
});
