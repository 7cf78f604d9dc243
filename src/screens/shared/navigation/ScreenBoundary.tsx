import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { messageOf } from '../../../../domain/util/errors';
import { useServices } from '../../../services/Services';
import { useSessionStorage } from '../../../services/sessionStorage';
import { DeferredMount } from '../ui/DeferredMount';
import { EmptyState } from '../ui/EmptyState';
import { StackDepth } from './StackDepth';

/** Keeps an exception in one screen from taking the others with it. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  const { logger } = useServices();
  const { discardView } = useSessionStorage();

  function handleError(error: unknown): void {
    logger.logError('Rendering a screen', error);
    // The next launch must not restore the state that caused the error.
    discardView();
  }

  return (
    <ErrorBoundary FallbackComponent={BrokenScreen} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}

/** For a navigator's `screenLayout`, which is called as a function and so cannot use hooks. */
export function renderInBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScreenBoundary>
      <StackDepth>{children}</StackDepth>
    </ScreenBoundary>
  );
}

/** Lets a new screen's header appear before the screen computes its figures. */
export function renderDeferred({ children }: { children: ReactNode }): ReactElement {
  return renderInBoundary({ children: <DeferredMount>{children}</DeferredMount> });
}

function BrokenScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This screen could not be shown"
      text={`Your saved items are safe, and the other screens still work. Cause: ${messageOf(error)}`}
      action={{ label: 'Try again', onPress: resetErrorBoundary }}
    />
  );
}
