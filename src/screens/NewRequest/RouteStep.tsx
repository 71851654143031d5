import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AirportField } from '../../components/pickers';
import { OneWayControl } from '../../components/tripForm/OneWayControl';
import { TripDatesFields } from '../../components/tripForm/TripDatesFields';
import type {
  DateLimits,
  TripValues,
} from '../../components/tripForm/tripValues';
import { DestinationIdeas } from '../../components/trips/DestinationIdeas';
import { IconButton } from '../../components/ui';
import { createStyles, sizes, spacing } from '../../libs/theme';

const FIELD_GAP = 6;

export function RouteStep({
  departLimits,
}: {
  departLimits: DateLimits;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('newRequest');
  const { control } = useFormContext<TripValues>();
  const origin = useController({ control, name: 'origin' });
  const destination = useController({ control, name: 'destination' });

  function swapAirports(): void {
    origin.field.onChange(destination.field.value);
    destination.field.onChange(origin.field.value);
  }

  return (
    <>
      <OneWayControl />
      <View style={styles.airports}>
        <AirportField
          icon="airplane-takeoff"
          label={t('route.origin')}
          placeholder={t('route.originPlaceholder')}
          pickerTitle={t('route.originPlaceholder')}
          value={origin.field.value}
          onChange={origin.field.onChange}
          error={origin.fieldState.error?.message}
          endInset={sizes.touchTarget}
        />
        <AirportField
          icon="airplane-landing"
          label={t('route.destination')}
          placeholder={t('route.destinationPlaceholder')}
          pickerTitle={t('route.destinationPlaceholder')}
          value={destination.field.value}
          onChange={destination.field.onChange}
          error={destination.fieldState.error?.message}
          endInset={sizes.touchTarget}
        />
        {origin.field.value !== '' && (
          <IconButton
            icon="swap-vertical"
            iconSize={20}
            label={t('route.swap')}
            onPress={swapAirports}
            style={styles.swapButton}
          />
        )}
      </View>
      <TripDatesFields departLimits={departLimits} />
      <DestinationIdeas
        excludedCodes={[origin.field.value, destination.field.value]}
        onSelect={destination.field.onChange}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  airports: { gap: FIELD_GAP },
  swapButton: {
    position: 'absolute',
    end: spacing.md,
    top: sizes.field + (FIELD_GAP - sizes.touchTarget) / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
