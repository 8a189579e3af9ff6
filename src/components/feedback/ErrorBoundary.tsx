import { Component, type ReactNode } from 'react';

import { translate } from '@/core/i18n';

import { EmptyState } from './EmptyState';
import { Button } from '../base/Button';

/** Confines a rendering error to one screen, so that navigation and the write queue keep working. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon="alert-circle-outline"
        color="error"
        title={translate('states.errorTitle')}
        message={translate('states.crashMessage')}
      >
        <Button
          variant="secondary"
          icon="refresh"
          label={translate('actions.retry')}
          onPress={() => this.setState({ hasFailed: false })}
        />
      </EmptyState>
    );
  }
}
