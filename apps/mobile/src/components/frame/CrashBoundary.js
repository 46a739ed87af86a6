import { Component } from 'react';
import { KeptStateContext } from '../../hooks/forms/useKeptState';
import { Button } from '../common/Button';
import { MessagePage } from '../common/Message';

/** Catches a fault in drawing. Edits, the open draft and typed text all survive it. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  kept = new Map();

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  retry = () => this.setState({ hasCrashed: false });

  render() {
    const { children, onBack } = this.props;
    if (!this.state.hasCrashed)
      return <KeptStateContext value={this.kept}>{children}</KeptStateContext>;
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
