import { Notice } from '../../components/ui/Notice';
import { getErrorMessage } from '../../lib/errors';

export function JobErrorNotice({ error }) {
  if (!error) return null;
  return (
    <Notice tone={error.code === 'cancelled' ? 'info' : 'error'} message={getErrorMessage(error)} />
  );
}
