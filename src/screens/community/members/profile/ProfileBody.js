import { ConnectionNotice } from '../../../../components/remote/ConnectionNotice';
import { ScreenBody } from '../../../../components/ui/Screen';
import { FollowButton } from '../FollowButton';
import { BlockedProfile } from './BlockedProfile';
import { OwnProfileActions } from './OwnProfileActions';
import { ProfileCard } from './ProfileCard';

export function ProfileBody({ profile, isOwn, isBlocked, results }) {
  if (isBlocked) return <BlockedProfile profile={profile} results={results} />;
  const summary = (
    <>
      <ConnectionNotice results={results} />
      <ProfileCard profile={profile} isOwn={isOwn} />
      {isOwn ? <OwnProfileActions /> : <FollowButton member={profile} isProminent />}
    </>
  );
  return <ScreenBody>{summary}</ScreenBody>;
}
