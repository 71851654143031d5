import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  message,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation(['components', 'common']);

  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="danger"
      title={t('errorTitle')}
      message={message}
      action={{
        label: t('common:retry'),
        icon: 'refresh',
        variant: 'outline',
        isLoading: isRetrying,
        onPress: onRetry,
      }}
    />
  );
}
