import { Fragment, type ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, FieldError, Stepper } from '../ui';
import { MAX_TRAVELLERS, type TripValues } from './tripValues';

const AGE_GROUPS = ['adults', 'children', 'infants'] as const;

type AgeGroup = (typeof AGE_GROUPS)[number];

export function TravellerSteppers(): ReactElement {
  const { t } = useTranslation('newRequest');
  const { control, getValues, setValue } = useFormContext<TripValues>();
  const { errors } = useFormState({ control });
  const [adults, children, infants] = useWatch({ control, name: AGE_GROUPS });
  const counts = { adults, children, infants };
  const remainingCount = MAX_TRAVELLERS - adults - children - infants;
  const maxCounts = {
    adults: adults + remainingCount,
    children: children + remainingCount,
    infants: Math.min(adults, infants + remainingCount),
  };

  // Each infant needs an adult, and each room an occupant.
  function changeCount(ageGroup: AgeGroup, count: number): void {
    const party = { ...counts, [ageGroup]: count };
    setValue('adults', party.adults);
    setValue('children', party.children);
    setValue('infants', Math.min(party.infants, party.adults));
    setValue(
      'rooms',
      Math.min(getValues('rooms'), party.adults + party.children),
    );
  }

  return (
    <View>
      {AGE_GROUPS.map((ageGroup, index) => (
        <Fragment key={ageGroup}>
          {index > 0 && <Divider />}
          <Stepper
            label={t(`travellers.${ageGroup}.label`)}
            description={t(`travellers.${ageGroup}.description`)}
            value={counts[ageGroup]}
            min={ageGroup === 'adults' ? 1 : 0}
            max={maxCounts[ageGroup]}
            onChange={count => changeCount(ageGroup, count)}
          />
          <FieldError message={errors[ageGroup]?.message} />
        </Fragment>
      ))}
    </View>
  );
}
