import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFields, useProfileForm } from '../../components/account';
import { FormSubmitButton } from '../../components/data';
import {
  ConfirmSheet,
  FormScrollView,
  Header,
  Screen,
  useToast,
} from '../../components/ui';
import type { StackScreenProps } from '../../navigation/routes';

export function EditProfileScreen({
  navigation,
}: StackScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const showToast = useToast();
  const form = useProfileForm(() => {
    showToast(t('profile.saved'));
    navigation.goBack();
  });
  const { isDirty, isSubmitting, submitCount } = form.formState;
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty && !isSubmitting, ({ data }) =>
    setBlockedAction(data.action),
  );

  return (
    <Screen>
      <Header title={t('profile.title')} onBack={navigation.goBack} />
      <FormScrollView
        submitCount={submitCount}
        footer={<FormSubmitButton form={form} label={t('common:save')} />}
      >
        <ProfileFields form={form} />
      </FormScrollView>
      <ConfirmSheet
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('common:discard')}
        cancelLabel={t('discard.keepEditing')}
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    </Screen>
  );
}
