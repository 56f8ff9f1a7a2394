import { useWatch } from 'react-hook-form';
import { FeaturedCard } from '../../../../components/ui/Card';
import { normalizeHandle } from '../../../../lib/members/schemas';
import { MemberIdentity } from '../MemberIdentity';

/** Shows the `displayName` and `handle` fields of a form's `control` as other players will see them. */
export function ProfilePreview({ control }) {
  const { displayName, handle } = useWatch({ control });
  return (
    <FeaturedCard>
      <MemberIdentity
        displayName={displayName.trim() || 'Your name'}
        handle={normalizeHandle(handle) || 'your_handle'}
        avatarColor="accentText"
      />
    </FeaturedCard>
  );
}
