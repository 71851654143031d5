import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AuthCard } from '../../components/auth';
import { OptionCard } from '../../components/ui';
import { useApiForm } from '../../libs/forms';
import { useLocale } from '../../libs/i18n';
import type { StackScreenProps } from '../../navigation/routes';
import { useSignInWithGoogleMutation } from '../../store/api/auth.api';

const ROLES = ['traveller', 'agent'] as const;
const ROLE_ICONS = {
  traveller: 'bag-suitcase-outline',
  agent: 'storefront-outline',
} as const;

export function RoleChoiceScreen({
  navigation,
  route,
}: StackScreenProps<'RoleChoice'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { locale } = useLocale();
  const [signInWithGoogle] = useSignInWithGoogleMutation();
  const credential = route.params?.credential;
  const form = useApiForm({
    schema: z.object({ role: z.enum(ROLES) }),
    defaultValues: { role: 'traveller' },
    async onSubmit({ role }) {
      if (credential) {
        await signInWithGoogle({ ...credential, role, locale }).unwrap();
      } else {
        navigation.navigate('SignUp', { role });
      }
    },
  });
  const { field } = useController({ control: form.control, name: 'role' });

  return (
    <AuthCard
      title={t('role.title')}
      description={t('role.description')}
      form={form}
      submitLabel={t('common:continue')}
      onBack={navigation.goBack}
    >
      {ROLES.map(role => (
        <OptionCard
          key={role}
          icon={ROLE_ICONS[role]}
          label={t(`role.${role}`)}
          description={t(`role.${role}Description`)}
          isSelected={field.value === role}
          onPress={() => field.onChange(role)}
        />
      ))}
    </AuthCard>
  );
}
