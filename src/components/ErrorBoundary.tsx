import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { MessageView } from './MessageView';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashView onRestart={() => this.setState({ hasError: false })} />;
  }
}

function CrashView({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen hasGlow>
      <MessageView
        icon="alert-circle-outline"
        tone="error"
        title={t('startup.crash.title')}
        message={t('startup.crash.message')}
      >
        <Button label={t('startup.crash.restart')} onPress={onRestart} />
      </MessageView>
    </Screen>
  );
}
