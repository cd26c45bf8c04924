import { EmptyState, type EmptyStateProps } from './EmptyState';

interface ErrorStateProps extends Pick<EmptyStateProps, 'drawing' | 'inline'> {
  title?: string;
  /** What happened, in the user's words. */
  message: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'That didn’t load',
  drawing = 'error',
  onRetry,
  ...props
}: ErrorStateProps) {
  return (
    <EmptyState
      drawing={drawing}
      title={title}
      action={{ label: 'Retry', onPress: onRetry }}
      {...props}
    />
  );
}
