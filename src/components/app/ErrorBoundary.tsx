import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppServices} from '../../services/AppServices';
import {Button} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';
import {Screen} from '../ui/Screen';
import {ScrollContent} from '../ui/ScrollContent';

function RecoveryScreen({onRestart}: {onRestart(): void}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={TriangleAlert}
          title={t('common.crash.title')}
          message={t('common.crash.message')}>
          <Button label={t('common.crash.restart')} onPress={onRestart} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

interface ErrorBoundaryProps {
  services: Pick<AppServices, 'crashReporter' | 'display'>;
  children: ReactNode;
}

/** Reports a render error, and offers to mount the app again from its stored data. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  {hasError: boolean}
> {
  override state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  override componentDidCatch(error: Error) {
    this.props.services.crashReporter.recordError(error);
    this.props.services.display.hideSplashScreen();
  }

  override render() {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
