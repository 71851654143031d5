import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFields, useProfileForm } from '../../components/account';
import { AuthCard, SetupMenu } from '../../components/auth';
import { useCurrentUser } from '../../store/hooks';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const isAgent = useCurrentUser().role === 'agent';
  const form = useProfileForm();

  return (
    <AuthCard
      title={t('profile.title')}
      description={t(
        isAgent ? 'profile.agentDescription' : 'profile.travellerDescription',
      )}
      form={form}
      submitLabel={t('common:continue')}
      end={<SetupMenu variant="onImage" />}
    >
      <ProfileFields form={form} />
    </AuthCard>
  );
}
