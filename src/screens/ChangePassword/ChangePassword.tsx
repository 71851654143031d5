import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { NewPasswordField } from '../../components/account';
import { FormSubmitButton } from '../../components/data';
import {
  FormScrollView,
  FormTextField,
  Header,
  Notice,
  Screen,
  useToast,
} from '../../components/ui';
import { useApiForm, useFieldSchemas } from '../../libs/forms';
import type { StackScreenProps } from '../../navigation/routes';
import { useScreenActions } from '../../navigation/useScreenActions';
import { useChangePasswordMutation } from '../../store/api/account.api';
import { useCurrentUser } from '../../store/hooks';

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const showToast = useToast();
  const { closeScreen } = useScreenActions();
  const { password, newPassword } = useFieldSchemas();
  const [changePassword] = useChangePasswordMutation();
  // An account that was created with Google has no password yet.
  const { hasPassword } = useCurrentUser();
  const mode = hasPassword ? 'change' : 'create';

  const form = useApiForm({
    schema: z.object({
      currentPassword: hasPassword ? password : z.string(),
      newPassword,
    }),
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(passwords) {
      await changePassword(passwords).unwrap();
      showToast(t('password.saved'));
      closeScreen();
    },
  });

  return (
    <Screen>
      <Header title={t(`password.${mode}.title`)} onBack={navigation.goBack} />
      <FormScrollView
        submitCount={form.formState.submitCount}
        footer={<FormSubmitButton form={form} label={t('common:save')} />}
      >
        {hasPassword && (
          <FormTextField
            control={form.control}
            name="currentPassword"
            label={t('password.current')}
            icon="key-outline"
            isPassword
            autoComplete="current-password"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
        )}
        <NewPasswordField
          form={form}
          name="newPassword"
          label={t('password.new')}
        />
        <Notice tone="info" message={t(`password.${mode}.intro`)} />
      </FormScrollView>
    </Screen>
  );
}
