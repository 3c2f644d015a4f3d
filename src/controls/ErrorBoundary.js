import { Component } from 'react';
import Button from './Button';
import EmptyState from './EmptyState';
import Header from './Header';
import Screen from './Screen';
import ScreenScrollView from './ScreenScrollView';

/** Gives a screen that failed to render a way out. The outbox lives outside React and is unaffected. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <Header title="Pestmark" onBack={this.props.onBack} />
        <ScreenScrollView>
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title="This screen ran into a problem"
            hint="Your saved work is safe on this phone."
          >
            <Button
              icon="refresh"
              label="Retry"
              onPress={() => this.setState({ hasError: false })}
            />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }
}
