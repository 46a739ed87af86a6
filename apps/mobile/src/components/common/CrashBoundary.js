import { Component } from 'react';
import { Button } from './Button';
import { MessagePage } from './Message';

/** Catches a fault in drawing. The store lies outside it, so edits and the open draft are kept. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  retry = () => this.setState({ hasCrashed: false });

  render() {
    const { children, onBack } = this.props;
    if (!this.state.hasCrashed) return children;
    return (
      <MessagePage
        icon="bandage-outline"
        title="Something went wrong"
        text="Your routines and check-offs are safe."
      >
        <Button label="Try again" onPress={this.retry} />
        {onBack && <Button label="Go back" tone="outline" onPress={onBack} />}
      </MessagePage>
    );
  }
}
