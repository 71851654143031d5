import { nanoid } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError, IconButton, TextInput } from '../../../components/ui';
import { createStyles, sizes, spacing } from '../../../libs/theme';
import {
  useAppDispatch,
  useAppSelector,
  useCurrentUser,
  useIsOnline,
} from '../../../store/hooks';
import { submitMessage } from '../../../store/outbox.thunks';
import { useTextForm, type TextValues } from '../useTextForm';

export function Composer({ bookingId }: { bookingId: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const dispatch = useAppDispatch();
  const senderId = useCurrentUser().id;
  const clockOffsetMs = useAppSelector(state => state.connection.clockOffsetMs);
  const isOnline = useIsOnline();
  const { form } = useTextForm(`message:${bookingId}`);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'text',
  });

  function sendText({ text }: TextValues): void {
    const createdAt = new Date(Date.now() + clockOffsetMs).toISOString();
    void dispatch(
      submitMessage({
        bookingId,
        senderId,
        text,
        createdAt,
        idempotencyKey: nanoid(),
      }),
    );
    form.reset({ text: '' });
  }

  return (
    <>
      {fieldState.error?.type === 'too_big' && (
        <FieldError message={fieldState.error.message} />
      )}
      <View style={styles.row}>
        <View style={styles.box}>
          <TextInput
            multiline
            aria-label={t('input')}
            placeholder={t('placeholder')}
            value={field.value}
            onChangeText={field.onChange}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="send"
          iconSize={20}
          variant="primary"
          label={t('send')}
          isDisabled={!isOnline || field.value.trim() === ''}
          onPress={form.handleSubmit(sendText)}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  box: {
    flex: 1,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
  },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
}));
