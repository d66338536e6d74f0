import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { FailureView } from '~/components/FailureView';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FailureView
      title="Something went wrong"
      message="Daymark couldn’t show this screen. Your alarms and history haven’t changed."
      onRetry={resetErrorBoundary}
    />
  );
}
