import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Icon, Text } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import { createStyles, spacing } from '../../libs/theme';

export function TripIllustration(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['auth', 'trip']);

  return (
    <Card>
      <View style={styles.route}>
        <Airport code="LHR" align="start" />
        <View style={styles.line} />
        <Icon name="airplane" size={26} color="accent" />
        <View style={styles.line} />
        <Airport code="MLE" align="end" />
      </View>
      <View style={styles.badges}>
        <Badge tone="success" icon="record-circle" label={t('slides.open')} />
        <Badge label={t('trip:adults', { count: 2 })} />
        <Badge label={t('trip:cabin.economy')} />
      </View>
    </Card>
  );
}

function Airport({
  code,
  align,
}: {
  code: string;
  align: 'start' | 'end';
}): ReactElement {
  const { formatCity } = useFormatters();

  return (
    <View>
      <Text variant="display" align={align}>
        {code}
      </Text>
      <Text variant="footnote" color="textMuted" align={align}>
        {formatCity(code)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  route: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 2, backgroundColor: colors.border },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
