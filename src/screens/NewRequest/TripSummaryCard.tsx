import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PRIVACY_ICONS } from '../../components/tripForm/PrivacyOptions';
import {
  getRequestCurrency,
  type TripValues,
} from '../../components/tripForm/tripValues';
import { DestinationCard } from '../../components/trips/DestinationCard';
import { RouteCodes } from '../../components/trips/RouteCodes';
import {
  Divider,
  Icon,
  InfoRow,
  Touchable,
  type IconName,
} from '../../components/ui';
import { countDaysBetween, useFormatters } from '../../libs/format';
import { spacing } from '../../libs/theme';
import type { Step } from './steps';

interface SummaryRow {
  step: Step;
  icon: IconName;
  title: string;
  description?: string;
}

function useSummaryRows(values: TripValues): SummaryRow[] {
  const { t } = useTranslation(['newRequest', 'trip']);
  const { formatParty, formatWeekdayDate, joinFacts } = useFormatters();
  const { departDate, returnDate, isOneWay } = values;
  const hasHotel = values.tripType === 'flights_hotel';
  const note = values.note.trim();

  const rows: SummaryRow[] = [
    {
      step: 'route',
      icon: 'calendar-blank-outline',
      title: (isOneWay ? [departDate] : [departDate, returnDate])
        .map(formatWeekdayDate)
        .join(' – '),
      description: isOneWay
        ? t('trip:oneWay')
        : t('trip:nights', { count: countDaysBetween(departDate, returnDate) }),
    },
    {
      step: 'travellers',
      icon: 'seat-recline-normal',
      title: formatParty(values),
      description: t(`trip:cabin.${values.cabin}`),
    },
    {
      step: 'options',
      icon: hasHotel ? 'bed-outline' : 'airplane',
      title: t(`trip:tripType.${values.tripType}`),
      description: hasHotel
        ? joinFacts([
            t('trip:stars', { count: values.hotelStars }),
            t('trip:rooms', { count: values.rooms }),
          ])
        : undefined,
    },
    {
      step: 'options',
      icon: PRIVACY_ICONS[values.privacy],
      title: t(`privacy.${values.privacy}.label`),
      description: t('review.offersIn', {
        currency: getRequestCurrency(values),
      }),
    },
  ];
  if (note) {
    rows.push({
      step: 'options',
      icon: 'note-text-outline',
      title: t('review.note'),
      description: note,
    });
  }
  return rows;
}

interface TripSummaryCardProps {
  values: TripValues;
  onEdit: (step: Step) => void;
}

export function TripSummaryCard({
  values,
  onEdit,
}: TripSummaryCardProps): ReactElement {
  const { t } = useTranslation(['trip', 'common']);
  const { formatCity } = useFormatters();
  const rows = useSummaryRows(values);

  return (
    <DestinationCard
      destination={values.destination}
      subtitle={t('fromCity', { city: formatCity(values.origin) })}
      badges={
        <RouteCodes
          origin={values.origin}
          destination={values.destination}
          variant="subhead"
          color="onImage"
        />
      }
    >
      <View style={styles.rows}>
        {rows.map(({ step, ...row }, index) => (
          <Fragment key={row.icon}>
            {index > 0 && <Divider />}
            <Touchable
              accessibilityHint={t('common:edit')}
              onPress={() => onEdit(step)}
              style={styles.row}
            >
              <InfoRow
                {...row}
                end={<Icon name="pencil-outline" size={18} color="textMuted" />}
              />
            </Touchable>
          </Fragment>
        ))}
      </View>
    </DestinationCard>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1, marginVertical: -spacing.xs },
  row: { paddingVertical: spacing.sm },
});
