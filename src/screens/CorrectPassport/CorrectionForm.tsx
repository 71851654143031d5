import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/data';
import { PassportFields, usePassportForm } from '../../components/passports';
import {
  DiscardChangesGuard,
  FormScrollView,
  Notice,
  useToast,
} from '../../components/ui';
import { useErrorMessages } from '../../libs/errors';
import {
  EMPTY_PASSPORT,
  getAgeGroup,
  getLastFlightDate,
} from '../../libs/passports';
import { useCorrectPassportsMutation } from '../../store/api/passports.api';
import { useToday } from '../../store/hooks';
import type {
  Booking,
  PassportInput,
  PassportRecord,
} from '../../types/api.generated';

interface CorrectionFormProps {
  booking: Booking;
  records: PassportRecord[];
  travellerIndex: number;
}

function toPassportInput(record: PassportRecord): PassportInput {
  const { givenName, familyName, birthDate, sex } = record;
  const { nationality, issuingCountry, number, expiry } = record;
  return {
    givenName,
    familyName,
    birthDate,
    sex,
    nationality,
    issuingCountry,
    number,
    expiry,
  };
}

export function CorrectionForm({
  booking,
  records,
  travellerIndex,
}: CorrectionFormProps): ReactElement {
  const { t } = useTranslation('passports');
  const { getErrorMessage } = useErrorMessages();
  const navigation = useNavigation();
  const showToast = useToast();
  const [correctPassports, { error, isLoading, isSuccess }] =
    useCorrectPassportsMutation();
  const passports = records.map(toPassportInput);
  const defaultValues = passports[travellerIndex] ?? EMPTY_PASSPORT;
  const lastFlightDate = getLastFlightDate(booking.offerSnapshot);
  const rules = {
    ageGroup: getAgeGroup(defaultValues.birthDate, lastFlightDate),
    today: useToday(),
    lastFlightDate,
    otherPassports: passports.filter(
      (_passport, index) => index !== travellerIndex,
    ),
  };
  const form = usePassportForm({
    travellerIndex,
    defaultValues,
    rules,
    serverError: error,
  });
  const { isDirty, submitCount } = form.formState;

  function saveCorrection(corrected: PassportInput): void {
    const data = {
      passports: passports.map((passport, index) =>
        index === travellerIndex ? corrected : passport,
      ),
    };
    void correctPassports({ bookingId: booking.id, data });
  }

  // An effect, so that the guard is disabled before the screen closes.
  useEffect(() => {
    if (isSuccess) {
      showToast(t('correction.done'));
      navigation.goBack();
    }
  }, [isSuccess, navigation, showToast, t]);

  return (
    <FormScrollView
      submitCount={submitCount}
      footer={
        <>
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          <SubmitButton
            label={t('correction.save')}
            isLoading={isLoading}
            isDisabled={!isDirty}
            onPress={form.handleSubmit(saveCorrection)}
          />
        </>
      }
    >
      <Notice
        tone="info"
        message={t('correction.message', { agency: booking.agencyName })}
      />
      <PassportFields form={form} rules={rules} />
      <DiscardChangesGuard hasChanges={isDirty && !isSuccess} />
    </FormScrollView>
  );
}
