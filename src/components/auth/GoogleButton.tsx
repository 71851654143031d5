import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import GoogleLogo from '../../../assets/artwork/google.svg';
import { createStyles, spacing } from '../../libs/theme';
import type { SignUpRole } from '../../types/api.generated';
import { SubmitButton } from '../data';
import { Notice, Text } from '../ui';
import { useGoogleSignIn } from './useGoogleSignIn';

interface GoogleButtonProps {
  /** The role of a new account. Without it, a new user is asked for one. */
  signUpRole?: SignUpRole;
}

/** "Continue with Google", and the divider that introduces the email fields below it. */
export function GoogleButton({ signUpRole }: GoogleButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const { startSignIn, isSigningIn, errorMessage } =
    useGoogleSignIn(signUpRole);

  return (
    <>
      <SubmitButton
        variant="outline"
        logo={<GoogleLogo aria-hidden width={18} height={18} />}
        label={t('google.continue')}
        isLoading={isSigningIn}
        onPress={startSignIn}
      />
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <View style={styles.divider}>
        <View style={styles.line} />
        <Text variant="footnote" color="textMuted">
          {t('google.divider')}
        </Text>
        <View style={styles.line} />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
