import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../libs/errors';
import { useLocale } from '../../libs/i18n';
import { useDependencies } from '../../services/dependencies';
import { useSignInWithGoogleMutation } from '../../store/api/auth.api';
import type { GoogleCredential, SignUpRole } from '../../types/api.generated';

interface GoogleSignInFlow {
  startSignIn: () => Promise<void>;
  isSigningIn: boolean;
  errorMessage: string | undefined;
}

/** Signs in with Google, or opens the screen that collects what the server still needs. */
export function useGoogleSignIn(role?: SignUpRole): GoogleSignInFlow {
  const { t } = useTranslation('errors');
  const navigation = useNavigation();
  const { locale } = useLocale();
  const { getErrorMessage } = useErrorMessages();
  const { googleSignIn } = useDependencies();
  const [signInWithGoogle] = useSignInWithGoogleMutation();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function submitCredential(credential: GoogleCredential): Promise<void> {
    const { error } = await signInWithGoogle({ ...credential, role, locale });
    if (error?.code === 'role_required') {
      navigation.navigate('RoleChoice', { credential });
    } else if (error?.code === 'link_required') {
      navigation.navigate('LinkGoogle', { credential });
    } else if (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  async function startSignIn(): Promise<void> {
    setErrorMessage(undefined);
    setIsSigningIn(true);
    try {
      const credential = await googleSignIn.signIn();
      if (credential) {
        await submitCredential(credential);
      }
    } catch {
      setErrorMessage(t('api.invalid_id_token'));
    } finally {
      setIsSigningIn(false);
    }
  }

  return { startSignIn, isSigningIn, errorMessage };
}
