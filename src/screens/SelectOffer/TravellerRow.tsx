import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AGE_GROUP_ICONS,
  ExpiryWarning,
  formatFullName,
  maskPassportNumber,
} from '../../components/passports';
import { FieldError, IconButton, InfoRow } from '../../components/ui';
import { isolateLtr, useFormatters } from '../../libs/format';
import type { Traveller } from './useTravellers';

interface TravellerRowProps {
  traveller: Traveller;
  onEdit: () => void;
}

export function TravellerRow({
  traveller: { rules, draft, passport },
  onEdit,
}: TravellerRowProps): ReactElement {
  const { t } = useTranslation('passports');
  const { formatDate, joinFacts } = useFormatters();
  const values = passport ?? draft;
  const name = formatFullName(values);

  return (
    <>
      <InfoRow
        icon={AGE_GROUP_ICONS[rules.ageGroup]}
        title={name}
        description={joinFacts([
          formatDate(values.birthDate),
          t('confirmation.passportNumber', {
            number: isolateLtr(maskPassportNumber(values.number)),
          }),
        ])}
        end={
          <IconButton
            icon="pencil-outline"
            iconSize={20}
            label={t('editTraveller', { name })}
            onPress={onEdit}
          />
        }
      />
      {!passport && <FieldError message={t('confirmation.invalidPassport')} />}
      <ExpiryWarning
        expiry={values.expiry}
        lastFlightDate={rules.lastFlightDate}
      />
    </>
  );
}
