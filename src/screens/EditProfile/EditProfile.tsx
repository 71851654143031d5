import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFields, useProfileForm } from '../../components/account';
import { FormSubmitButton } from '../../components/data';
import {
  DiscardChangesGuard,
  FormScrollView,
  Header,
  Screen,
  useToast,
} from '../../components/ui';
import type { StackScreenProps } from '../../navigation/routes';
import { useScreenActions } from '../../navigation/useScreenActions';

export function EditProfileScreen({
  navigation,
}: StackScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const showToast = useToast();
  const { closeScreen } = useScreenActions();
  const form = useProfileForm(() => {
    showToast(t('profile.saved'));
    closeScreen();
  });
  const { isDirty, isSubmitting, submitCount } = form.formState;

  return (
    <Screen>
      <Header title={t('profile.title')} onBack={navigation.goBack} />
      <FormScrollView
        submitCount={submitCount}
        footer={<FormSubmitButton form={form} label={t('common:save')} />}
      >
        <ProfileFields form={form} />
      </FormScrollView>
      <DiscardChangesGuard hasChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}
