import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { i18n } from '@/services/i18n';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState
          title={i18n.t('common.errors.crashTitle')}
          message={i18n.t('common.errors.crashMessage')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
