import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SubmitButton } from '../../../components/data';
import { IconButton, Text } from '../../../components/ui';
import { useAppDispatch } from '../../../store/hooks';
import {
  messageDiscarded,
  type OutboxMessage,
} from '../../../store/outbox.slice';
import { submitMessage } from '../../../store/outbox.thunks';

export function FailedMessageActions({
  message,
}: {
  message: OutboxMessage;
}): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const dispatch = useAppDispatch();

  return (
    <View style={styles.row}>
      <Text role="alert" variant="footnote" weight="semibold" color="danger">
        {t('failed')}
      </Text>
      <SubmitButton
        size="small"
        variant="text"
        icon="refresh"
        label={t('common:retry')}
        onPress={() => dispatch(submitMessage(message))}
      />
      <IconButton
        icon="trash-can-outline"
        iconSize={20}
        label={t('discard')}
        onPress={() => dispatch(messageDiscarded(message.idempotencyKey))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
