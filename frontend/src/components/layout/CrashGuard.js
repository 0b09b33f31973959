import { Component } from 'react';
import { forgetCached } from '../../services/cache/offlineCache';
import { EmptyState } from './States';

/** If a screen fails to draw, saved reads are the likeliest cause. They are dropped; the cart is not. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch() {
    forgetCached();
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon="construct-outline"
        tone="caution"
        title="Something went wrong"
        message="Your cart is safe."
        action="Start again"
        onPress={() => this.setState({ crashed: false })}
      />
    );
  }
}
