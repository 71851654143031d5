import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfferWarnings } from '../../../components/offers';
import { Text } from '../../../components/ui';
import { spacing } from '../../../libs/theme';
import type { OfferWarning } from '../../../types/api.generated';

/** Shows the agent the warnings that the traveller's card will carry. */
export function FlightWarnings({
  warnings,
}: {
  warnings: OfferWarning[];
}): ReactElement | null {
  const { t } = useTranslation('offerEditor');

  if (warnings.length === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Text variant="footnote" color="textMuted">
        {t('flights.warnings')}
      </Text>
      <OfferWarnings warnings={warnings} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });
