import moment from 'moment';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/pickers';
import { Chip, ChipGroup, SectionTitle } from '../../../components/ui';
import { toCalendarDate, useFormatters } from '../../../libs/format';
import {
  getValidUntil,
  VALIDITY_DAY_COUNTS,
  type OfferValues,
} from '../offerValues';

export function ValiditySection({
  windowEndsAt,
}: {
  windowEndsAt: string;
}): ReactElement {
  const { t } = useTranslation(['offerEditor', 'common']);
  const { formatTime, formatInstant } = useFormatters();
  const { control } = useFormContext<OfferValues>();
  const { field, fieldState } = useController({ control, name: 'validUntil' });
  const earliestDate = toCalendarDate(
    Date.parse(getValidUntil(windowEndsAt, VALIDITY_DAY_COUNTS[0])),
  );

  return (
    <>
      <SectionTitle title={t('validity.title')} />
      <ChipGroup>
        {VALIDITY_DAY_COUNTS.map(count => {
          const validUntil = getValidUntil(windowEndsAt, count);
          return (
            <Chip
              key={count}
              role="radio"
              label={t('common:format.days', { count })}
              isSelected={moment(field.value).isSame(validUntil)}
              onPress={() => field.onChange(validUntil)}
            />
          );
        })}
      </ChipGroup>
      <DateField
        label={t('validity.validUntil')}
        icon="calendar-clock-outline"
        value={toCalendarDate(Date.parse(field.value))}
        detail={t('validity.atTime', { time: formatTime(field.value) })}
        initialDate={earliestDate}
        minimumDate={earliestDate}
        onChange={date =>
          field.onChange(moment(date).endOf('day').toISOString())
        }
        hint={t('validity.hint', { instant: formatInstant(windowEndsAt) })}
        error={fieldState.error?.message}
      />
    </>
  );
}
