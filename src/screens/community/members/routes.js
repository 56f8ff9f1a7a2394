import { BlockedMembersScreen } from './BlockedMembersScreen';
import { ChooseHandleScreen } from './ChooseHandleScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { FollowingScreen } from './FollowingScreen';
import { MemberScreen } from './MemberScreen';

export const memberRoutes = [
  { name: 'Member', component: MemberScreen },
  { name: 'ChooseHandle', component: ChooseHandleScreen },
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'Following', component: FollowingScreen },
  { name: 'BlockedMembers', component: BlockedMembersScreen },
];
