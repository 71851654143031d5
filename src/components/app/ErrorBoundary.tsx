import {
  Component,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../services/dependencies';
import { EmptyState, Screen } from '../ui';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces the app with an offer to restart when rendering throws. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? <RestartPrompt /> : this.props.children;
  }
}

function RestartPrompt(): ReactElement {
  const { t } = useTranslation('errors');
  const { restartApp, splashScreen } = useDependencies();

  useEffect(() => void splashScreen.hide(), [splashScreen]);

  return (
    <Screen edges={['top', 'bottom']}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('crashTitle')}
        message={t('crashMessage')}
        action={{ label: t('restart'), onPress: restartApp }}
      />
    </Screen>
  );
}
