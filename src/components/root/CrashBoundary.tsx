import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from '@/components/ui/ErrorScreen';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorScreen
      icon="construct"
      title={t('errors.crashTitle')}
      message={t('errors.crashMessage')}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}

type Props = PropsWithChildren<{ onError: (error: unknown) => void }>;

interface State {
  hasCrashed: boolean;
}

/** Catches a render error. Retry mounts the children anew, with an empty query cache. */
export class CrashBoundary extends Component<Props, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
