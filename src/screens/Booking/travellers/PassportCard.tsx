import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AGE_GROUP_ICONS,
  ExpiryWarning,
  formatFullName,
} from '../../../components/passports';
import { Card, Divider, IconButton, InfoRow } from '../../../components/ui';
import { useFormatters } from '../../../libs/format';
import { useLocale } from '../../../libs/i18n';
import { getAgeGroup } from '../../../libs/passports';
import { getCountryName } from '../../../libs/reference';
import { spacing } from '../../../libs/theme';
import type { PassportRecord } from '../../../types/api.generated';
import { PassportField } from './PassportField';
import { PassportNumber } from './PassportNumber';

interface PassportCardProps {
  passport: PassportRecord;
  lastFlightDate: string;
  onCorrect?: () => void;
}

export function PassportCard({
  passport,
  lastFlightDate,
  onCorrect,
}: PassportCardProps): ReactElement {
  const { t } = useTranslation('passports');
  const { formatDate } = useFormatters();
  const { locale } = useLocale();
  const name = formatFullName(passport);
  const ageGroup = getAgeGroup(passport.birthDate, lastFlightDate);
  const fieldTexts = [
    ['givenName', passport.givenName],
    ['familyName', passport.familyName],
    ['birthDate', formatDate(passport.birthDate)],
    ['sex', t(`sex.${passport.sex}`)],
    ['nationality', getCountryName(passport.nationality, locale)],
    ['issuingCountry', getCountryName(passport.issuingCountry, locale)],
    ['expiry', formatDate(passport.expiry)],
  ] as const;

  return (
    <Card accessibilityLabel={name}>
      <InfoRow
        icon={AGE_GROUP_ICONS[ageGroup]}
        tone="accent"
        title={name}
        description={t(`ageGroup.${ageGroup}`)}
        end={
          onCorrect && (
            <IconButton
              icon="pencil-outline"
              iconSize={20}
              variant="filled"
              label={t('editTraveller', { name })}
              onPress={onCorrect}
            />
          )
        }
      />
      <Divider />
      <View style={styles.fields}>
        {fieldTexts.map(([field, text]) => (
          <PassportField
            key={field}
            label={t(`fields.${field}`)}
            text={text}
            value={passport[field]}
          />
        ))}
      </View>
      <PassportNumber number={passport.number} />
      <ExpiryWarning expiry={passport.expiry} lastFlightDate={lastFlightDate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginVertical: -spacing.xs,
  },
});
