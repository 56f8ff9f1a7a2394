import { RemoteContent } from '../../../components/remote/RemoteContent';
import { useOwnProfile } from './useOwnProfile';

/** Renders `children(profile)` once it is known whether the user has a profile; `profile` may be null. */
export function OwnProfileContent({ children }) {
  const { profile, result } = useOwnProfile();
  return (
    <RemoteContent results={[result]} subject="your profile">
      {() => children(profile)}
    </RemoteContent>
  );
}
