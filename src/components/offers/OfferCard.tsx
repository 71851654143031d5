import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isolateText, useFormatters } from '../../libs/format';
import { createStyles, sizes, spacing } from '../../libs/theme';
import { Card, Checkbox, Touchable } from '../ui';
import { AgencyAvatar } from './AgencyAvatar';
import { AgencyName } from './AgencyName';
import { IconLine } from './IconLine';
import { LegRow } from './LegRow';
import { OfferBadges, type OfferBadgesProps } from './OfferBadges';
import { OfferPrice } from './OfferPrice';
import { OfferWarnings } from './OfferWarnings';
import { useOfferTexts } from './useOfferTexts';

interface OfferCardProps extends OfferBadgesProps {
  onPress?: () => void;
  isCompared?: boolean;
  /** Shows the Compare checkbox. */
  onToggleCompare?: () => void;
}

export function OfferCard({
  onPress,
  isCompared = false,
  onToggleCompare,
  ...badgeProps
}: OfferCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['offers', 'trip']);
  const { joinFacts } = useFormatters();
  const { describeHotel, describeRefund } = useOfferTexts();
  const { offer } = badgeProps;
  const hasCheckedBag = offer.checkedBagKg > 0;
  const Summary = onPress ? Touchable : View;

  return (
    <Card isSelected={isCompared} style={styles.card}>
      <Summary onPress={onPress} style={styles.summary}>
        <View style={styles.header}>
          <View style={styles.agency}>
            <AgencyAvatar agencyId={offer.agencyId} name={offer.agencyName} />
            <View style={styles.agencyTexts}>
              {/* A withdrawal may be the result of the agency's suspension. */}
              <AgencyName
                name={offer.agencyName}
                isVerified={offer.status !== 'withdrawn'}
              />
              <OfferBadges {...badgeProps} />
            </View>
          </View>
          <OfferPrice offer={offer} />
        </View>
        {offer.legs.map(leg => (
          <LegRow
            key={leg.direction}
            leg={leg}
            segments={offer.segments}
            hasDate={offer.warnings.includes('different_dates')}
          />
        ))}
        {offer.hotelName ? (
          <IconLine
            icon="bed-outline"
            text={joinFacts([
              isolateText(offer.hotelName),
              describeHotel(offer),
            ])}
          />
        ) : null}
        <OfferWarnings warnings={offer.warnings} />
      </Summary>
      <View style={styles.footer}>
        <View style={styles.facts}>
          <IconLine
            icon={
              hasCheckedBag
                ? 'bag-suitcase-outline'
                : 'bag-suitcase-off-outline'
            }
            text={
              hasCheckedBag
                ? t('trip:weight', { kilograms: offer.checkedBagKg })
                : t('noCheckedBag')
            }
          />
          <IconLine
            icon={offer.refundable ? 'cash-refund' : 'cash-remove'}
            text={describeRefund(offer)}
          />
        </View>
        {onToggleCompare && (
          <Checkbox
            isCompact
            label={t('compare')}
            accessibilityLabel={t('compareOffer', { agency: offer.agencyName })}
            isChecked={isCompared}
            onChange={onToggleCompare}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 10, paddingBottom: spacing.xxs },
  summary: { gap: spacing.sm },
  // A long price moves to its own line before it squeezes the agency's name.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  agency: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 132,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  agencyTexts: { flex: 1, gap: spacing.xxs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  facts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
  },
}));
