import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../components/EmptyView';
import { Screen } from '../components/Screen';
import type { CrashReporter } from '../device/DeviceServices';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    // A crash during start-up would otherwise stay behind the splash screen.
    SplashScreen.hide();
    this.props.crashReporter.reportCrash(error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyView
        illustration="error"
        title={t('errorView.title')}
        hint={t('errorView.crash')}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
