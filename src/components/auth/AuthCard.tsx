import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ApiForm } from '../../libs/forms';
import { createStyles, spacing } from '../../libs/theme';
import { FormSubmitButton } from '../data';
import { FormScrollView, IconButton, Screen, Text } from '../ui';
import { WelcomeArtwork } from './WelcomeArtwork';

const CARD_RADIUS = 28;

interface AuthCardProps<Values extends FieldValues> {
  title: string;
  description?: string;
  form: ApiForm<Values>;
  submitLabel: string;
  onBack?: () => void;
  /** A control over the picture, opposite the back button. */
  end?: ReactNode;
  children: ReactNode;
}

/** A screen whose form sits on a rounded card over the welcome picture. */
export function AuthCard<Values extends FieldValues>({
  title,
  description,
  form,
  submitLabel,
  onBack,
  end,
  children,
}: AuthCardProps<Values>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [cardTop, setCardTop] = useState(0);

  return (
    <Screen>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View
        style={[styles.artwork, { height: insets.top + cardTop + CARD_RADIUS }]}
      >
        <WelcomeArtwork isBehindCard />
      </View>
      <FormScrollView
        submitCount={form.formState.submitCount}
        contentStyle={styles.content}
        footer={<FormSubmitButton form={form} label={submitLabel} />}
      >
        <View
          style={styles.controls}
          onLayout={event => setCardTop(event.nativeEvent.layout.height)}
        >
          {onBack && (
            <IconButton
              icon="chevron-left"
              iconSize={28}
              variant="onImage"
              label={t('back')}
              onPress={onBack}
            />
          )}
          <View style={styles.end}>{end}</View>
        </View>
        <View style={styles.card}>
          <View style={styles.heading}>
            <Text role="heading" variant="display">
              {title}
            </Text>
            {description ? (
              <Text variant="subhead" color="textMuted">
                {description}
              </Text>
            ) : null}
          </View>
          {children}
        </View>
      </FormScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  artwork: { position: 'absolute', top: 0, start: 0, end: 0 },
  content: { gap: 0, padding: 0 },
  controls: {
    flexGrow: 1,
    flexDirection: 'row',
    minHeight: 88,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  end: { marginStart: 'auto' },
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderTopStartRadius: CARD_RADIUS,
    borderTopEndRadius: CARD_RADIUS,
    backgroundColor: colors.background,
  },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
}));
