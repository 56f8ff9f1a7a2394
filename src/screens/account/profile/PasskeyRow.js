import { format } from 'date-fns/format';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { ListRow } from '../../../components/ui/ListRow';
import { useBusyAction } from '../../../hooks/useBusyAction';

const formatDate = (timestampMs) => format(timestampMs, 'd MMM yyyy');

export function PasskeyRow({ passkey: { name, createdAt, lastUsedAt }, onRemove }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [startRemoval, isRemoving] = useBusyAction(onRemove);
  return (
    <>
      <ListRow
        icon="finger-print"
        iconColor="violet"
        title={name}
        subtitle={
          lastUsedAt ? `Last used ${formatDate(lastUsedAt)}` : `Added ${formatDate(createdAt)}`
        }
        trailing={
          <Button
            label="Remove"
            accessibilityLabel={`Remove ${name}`}
            variant="quiet"
            isCompact
            isBusy={isRemoving}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Remove this passkey?"
        subtitle={name}
        message="It will no longer sign you in. Your other ways to sign in keep working."
        confirmLabel="Remove passkey"
        onConfirm={startRemoval}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
