import { useUid } from '../../../hooks/useRemoteQuery';
import { CopyButton } from './CopyButton';
import { UnshareButton } from './UnshareButton';

/** The main action on `arrangement`: Unshare for its owner, and Copy to library for everyone else. */
export function ArrangementButton({ arrangement, isCompact = false, onUnshared }) {
  return useUid() === arrangement.ownerId ? (
    <UnshareButton arrangement={arrangement} isCompact={isCompact} onUnshared={onUnshared} />
  ) : (
    <CopyButton arrangement={arrangement} isCompact={isCompact} />
  );
}
