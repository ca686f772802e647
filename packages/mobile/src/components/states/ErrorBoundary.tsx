import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { Component, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { Screen } from '../screen/Screen';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onReload={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onReload }: { onReload: () => void }) {
  const { t } = useTranslation();
  const { launchScreen } = useServices().device;

  // After an error in the first render, the launch screen is still showing.
  useEffect(() => void launchScreen.hide(), [launchScreen]);

  return (
    <Screen>
      <EmptyState
        icon={WarningIcon}
        tone="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.action'), onPress: onReload }}
      />
    </Screen>
  );
}
