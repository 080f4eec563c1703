import type { ReactNode } from 'react';

import { describeError } from '@/lib/model/describeError';

import { Button } from './Button';
import { StateView } from './StateView';

interface ErrorViewProps {
  error: unknown;
  onRetry?(): void;
  /** Further buttons. */
  children?: ReactNode;
}

export function ErrorView({ error, onRetry, children }: ErrorViewProps): ReactNode {
  const { message, nextStep } = describeError(error);
  return (
    <StateView icon="alert-circle-outline" tone="red" title={message} message={nextStep}>
      {onRetry && <Button label="Try again" icon="refresh" onPress={onRetry} />}
      {children}
    </StateView>
  );
}
