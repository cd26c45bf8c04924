import { getErrorMessage } from '../../api/errorMessages';
import { FieldError } from './FieldError';

/** Shows a failed request inside a form. Renders nothing without `error`. */
export function RequestError({ error }: { error: Error | null }) {
  return <FieldError message={error && getErrorMessage(error)} />;
}
