import { Component, type ErrorInfo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { i18n } from '../locales/i18n';
import { log } from '../utils/log';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export class ErrorBoundary extends Component<{ children: ReactNode; onRetry?: () => void }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error, info: ErrorInfo) {
    log.error(error, info.componentStack);
  }

  private retry = () => {
    // In a browser the usual cause is a screen's code that a newer release has replaced. Offline, a reload would lose the app.
    if (Platform.OS === 'web' && navigator.onLine) return location.reload();
    this.props.onRetry?.();
    this.setState({ hasFailed: false });
  };

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen hasTopInset>
        <EmptyState
          icon="error-outline"
          tone="error"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
          action={{ label: i18n.t('common.retry'), onPress: this.retry }}
        />
      </Screen>
    );
  }
}
