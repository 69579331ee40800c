import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { useServices } from '../hooks/useServices';
import { FullScreenError } from './FullScreenError';

interface CrashBoundaryProps {
  children: ReactNode;
}

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FullScreenError
      title="Something went wrong"
      message="Ovalo hit a problem and had to stop. Your scans and your plan are safe."
      actionLabel="Restart Ovalo"
      onAction={resetErrorBoundary}
    />
  );
}

/** Reports a render error. Restarting mounts `children` again, with a new store. */
export function CrashBoundary({ children }: CrashBoundaryProps): ReactElement {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={error => crashReporter.reportError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}
