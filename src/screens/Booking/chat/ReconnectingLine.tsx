import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/ui';
import { useAppSelector } from '../../../store/hooks';

/** Offline, the app's banner says so instead. */
export function ReconnectingLine(): ReactElement | null {
  const { t } = useTranslation('chat');
  const isReconnecting = useAppSelector(
    ({ connection }) => connection.isOnline && connection.isReconnecting,
  );

  return isReconnecting ? (
    <Text
      aria-live="polite"
      variant="footnote"
      color="textMuted"
      align="center"
    >
      {t('reconnecting')}
    </Text>
  ) : null;
}
