import { HandleForm } from './handle/HandleForm';
import { MemberPage } from './MemberPage';
import { OwnProfileContent } from './OwnProfileContent';

/** Claims or changes the handle, then goes back. `route.params.memberToFollow` is followed afterwards. */
export function ChooseHandleScreen({ route }) {
  return (
    <MemberPage title="Your handle">
      <OwnProfileContent>
        {(profile) => (
          <HandleForm profile={profile} memberToFollow={route.params?.memberToFollow} />
        )}
      </OwnProfileContent>
    </MemberPage>
  );
}
