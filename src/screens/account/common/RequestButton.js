import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';

/** A button that shows the spinner and the error of the request `name` of `request` (useRequest). */
export function RequestButton({ request, name, ...buttonProps }) {
  return (
    <>
      {request.failedName === name && <Notice tone="error" message={request.errorMessage} />}
      <Button isBusy={request.pendingName === name} {...buttonProps} />
    </>
  );
}
