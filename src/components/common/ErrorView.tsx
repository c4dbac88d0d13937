import { getErrorMessage, isConnectionError } from '../../api/errors';
import { Button } from './Button';
import { EmptyView } from './EmptyView';

interface ErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorView({ error, onRetry }: ErrorViewProps) {
  const isOffline = isConnectionError(error);
  return (
    <EmptyView
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={isOffline ? 'No connection' : 'This didn’t load'}
      message={getErrorMessage(error)}
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyView>
  );
}
