import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AgencyStatusBadge } from '../../components/agency';
import { Badge, Text } from '../../components/ui';
import { createStyles, radius, spacing } from '../../libs/theme';
import type { User } from '../../types/api.generated';

const AVATAR_SIZE = 64;

export function ProfileCard({ user }: { user: User }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const [initial = ''] = user.name;

  return (
    <View accessible style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="display" color="accentText" maxFontSizeMultiplier={1}>
          {initial.toUpperCase()}
        </Text>
      </View>
      <View style={styles.details}>
        <View>
          <Text variant="title">{user.name}</Text>
          {user.agency && (
            <Text variant="subhead" weight="medium">
              {user.agency.legalName}
            </Text>
          )}
          <Text variant="subhead" color="textMuted" isLtr>
            {user.email}
          </Text>
        </View>
        {user.agency ? (
          <AgencyStatusBadge status={user.agency.status} />
        ) : (
          <Badge label={t(`role.${user.role}`)} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  details: { flex: 1, gap: spacing.xs },
}));
