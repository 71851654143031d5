import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AgencyAvatar, OfferBadges } from '../../components/offers';
import {
  Button,
  EmptyState,
  Footer,
  Text,
  Touchable,
} from '../../components/ui';
import { useFormatters } from '../../libs/format';
import { createStyles, spacing } from '../../libs/theme';
import type { Offer, Trip } from '../../types/api.generated';
import { hasDifferences } from './comparison';
import { TableCell } from './TableCell';
import { useComparisonRows } from './useComparisonRows';

const MIN_COLUMN_WIDTH = 119;
/** A column is wide enough for its total on one line. */
const PRICE_CHARACTER_WIDTH = 12;

interface ComparisonTableProps {
  offers: Offer[];
  trip: Trip;
  showsDifferencesOnly: boolean;
  onOpen: (offerId: string) => void;
  onSelect: (offerId: string) => void;
}

/** The rows scroll between the pinned agencies and buttons. All three scroll sideways together. */
export function ComparisonTable({
  offers,
  trip,
  showsDifferencesOnly,
  onOpen,
  onSelect,
}: ComparisonTableProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['compare', 'offers']);
  const width = useTableWidth(offers);
  const allRows = useComparisonRows(offers, trip);
  const rows = showsDifferencesOnly ? allRows.filter(hasDifferences) : allRows;

  return (
    <ScrollView horizontal bounces={false}>
      <View style={{ width }}>
        <View style={[styles.columns, styles.header]}>
          {offers.map(offer => (
            <Touchable
              key={offer.id}
              onPress={() => onOpen(offer.id)}
              style={styles.agency}
            >
              <AgencyAvatar agencyId={offer.agencyId} name={offer.agencyName} />
              <Text variant="footnote" weight="semibold" numberOfLines={2}>
                {offer.agencyName}
              </Text>
              <OfferBadges offer={{ ...offer, isNew: false }} />
            </Touchable>
          ))}
        </View>
        <ScrollView nestedScrollEnabled>
          {rows.map(row => (
            <View key={row.title}>
              <Text
                role="heading"
                variant="overline"
                color="textMuted"
                style={styles.rowTitle}
              >
                {row.title}
              </Text>
              <View style={styles.columns}>
                {row.cells.map(cell => (
                  <TableCell key={cell.offerId} cell={cell} />
                ))}
              </View>
            </View>
          ))}
          {rows.length === 0 && (
            <EmptyState
              icon="equal"
              title={t('identicalTitle')}
              message={t('identicalMessage')}
            />
          )}
        </ScrollView>
        <Footer style={styles.buttons}>
          {offers.map(offer => (
            <Button
              key={offer.id}
              size="small"
              label={t('offers:select')}
              accessibilityLabel={t('selectOffer', {
                agency: offer.agencyName,
              })}
              isDisabled={!offer.allowedActions.includes('select')}
              onPress={() => onSelect(offer.id)}
              style={styles.button}
            />
          ))}
        </Footer>
      </View>
    </ScrollView>
  );
}

function useTableWidth(offers: Offer[]): number {
  const { width, fontScale } = useWindowDimensions();
  const { formatPrice } = useFormatters();
  const priceWidths = offers.map(
    offer =>
      formatPrice(offer.totalPrice, offer.currency).length *
      PRICE_CHARACTER_WIDTH,
  );
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, ...priceWidths) * fontScale;
  return Math.max(width, columnWidth * offers.length + 2 * spacing.sm);
}

const useStyles = createStyles(({ colors }) => ({
  columns: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
  agency: {
    flex: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  rowTitle: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.xxs },
}));
