import { Component, type ReactNode } from 'react';
import { Button } from '../components/Button';
import { HeroScreen } from '../components/screen/HeroScreen';

/** Turns a screen's render error, which would end a release build, into a way back to the start. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <HeroScreen
        icon="alert-circle-outline"
        title="That went wrong"
        message="Faxroom couldn't show this screen. Your faxes and drafts are safe."
      >
        <Button label="Start again" onPress={() => this.setState({ hasError: false })} />
      </HeroScreen>
    );
  }
}
