import { memo } from 'react';
import { IconButton } from '../../../components/ui/IconButton';
import { useStableCallback } from '../../../hooks/useStableCallback';

const MemoizedIconButton = memo(IconButton);

/** An IconButton that does not render for a new `onPress`, which keeps a song change short. */
export function GigIconButton({ onPress, ...buttonProps }) {
  return <MemoizedIconButton onPress={useStableCallback(onPress)} {...buttonProps} />;
}
