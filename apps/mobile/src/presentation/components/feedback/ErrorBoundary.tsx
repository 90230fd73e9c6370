import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../theme/theme';
import { Column } from '../layout/Stack';
import { EmptyState } from './EmptyState';

function CrashState({ onRecover }: { onRecover: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column isFlexible style={{ backgroundColor: useTheme().colors.background }}>
      <EmptyState
        icon="triangle-alert"
        ringIcons={['wrench', 'refresh-cw']}
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{ label: t('states.crashAction'), onPress: onRecover }}
      />
    </Column>
  );
}

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a render error. Recovering mounts `children` again, and keeps the store. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashState onRecover={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
