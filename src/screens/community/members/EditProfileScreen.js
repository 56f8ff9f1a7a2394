import { MemberPage } from './MemberPage';
import { OwnProfileContent } from './OwnProfileContent';
import { NoProfileView } from './profile/NoProfileView';
import { ProfileForm } from './profile/ProfileForm';

export function EditProfileScreen() {
  return (
    <MemberPage title="Edit profile">
      <OwnProfileContent>
        {(profile) => (profile ? <ProfileForm profile={profile} /> : <NoProfileView />)}
      </OwnProfileContent>
    </MemberPage>
  );
}
