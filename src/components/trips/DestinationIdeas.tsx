import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { DestinationArtwork } from './DestinationArtwork';
import { SectionTitle, Text, Touchable } from '../ui';
import { useFormatters } from '../../libs/format';
import { radius, spacing } from '../../libs/theme';

const IDEA_AIRPORT_CODES = ['DXB', 'IST', 'MLE', 'GVA', 'ULH', 'LHR'];

interface DestinationIdeasProps {
  excludedCodes?: string[];
  onSelect: (airportCode: string) => void;
}

export function DestinationIdeas({
  excludedCodes = [],
  onSelect,
}: DestinationIdeasProps): ReactElement {
  const { t } = useTranslation('newRequest');
  const { formatCity } = useFormatters();
  const airportCodes = IDEA_AIRPORT_CODES.filter(
    code => !excludedCodes.includes(code),
  );

  return (
    <>
      <SectionTitle title={t('route.ideas')} size="small" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.row}
      >
        {airportCodes.map(code => (
          <Touchable
            key={code}
            aria-label={t('route.flyTo', { city: formatCity(code) })}
            onPress={() => onSelect(code)}
          >
            <DestinationArtwork
              airportCode={code}
              hasScrim={false}
              style={styles.tile}
            >
              <Text weight="semibold" color="onImage">
                {formatCity(code)}
              </Text>
              <Text variant="footnote" color="onImage">
                {code}
              </Text>
            </DestinationArtwork>
          </Touchable>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: {
    minWidth: 108,
    minHeight: 104,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
});
