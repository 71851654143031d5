import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../store/hooks';
import { CountryField } from '../pickers';
import { FormTextField } from '../ui';
import type { ProfileForm } from './useProfileForm';

export function ProfileFields({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation('auth');
  const { control } = form;
  const country = useController({ control, name: 'country' });
  const isTraveller = useCurrentUser().role === 'traveller';

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('profile.name')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('givenName')}
      />
      <FormTextField
        control={control}
        name="givenName"
        label={t('profile.givenName')}
        hint={isTraveller ? t('profile.givenNameHint') : undefined}
        icon="card-account-details-outline"
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <CountryField
        label={t('profile.country')}
        hint={isTraveller ? t('profile.countryHint') : undefined}
        icon="earth"
        value={country.field.value}
        error={country.fieldState.error?.message}
        onChange={country.field.onChange}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('profile.phone')}
        icon="phone-outline"
        isLtr
        autoComplete="tel"
        inputMode="tel"
        returnKeyType="done"
      />
    </>
  );
}
