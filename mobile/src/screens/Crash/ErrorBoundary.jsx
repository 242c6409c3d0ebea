import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';
import { scrubError } from '../../services/Crash/scrubError';
import { CrashScreen } from './CrashScreen';

/**
 * Goes around everything else: React Native sends a render error that no boundary catches straight to
 * native code, past the handler that scrubs it.
 */
export class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(thrown) {
    this.props.crashReporter.record(scrubError(thrown));
    SplashScreen.hide();
  }

  restart = () => {
    this.props.onRestart();
    this.setState({ hasCrashed: false });
  };

  render() {
    return this.state.hasCrashed ? <CrashScreen onRestart={this.restart} /> : this.props.children;
  }
}
