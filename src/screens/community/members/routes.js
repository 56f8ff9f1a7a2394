export const memberRoutes = [
  { name: 'Member', getComponent: () => require('./MemberScreen').MemberScreen },
  { name: 'ChooseHandle', getComponent: () => require('./ChooseHandleScreen').ChooseHandleScreen },
  { name: 'EditProfile', getComponent: () => require('./EditProfileScreen').EditProfileScreen },
  { name: 'Following', getComponent: () => require('./FollowingScreen').FollowingScreen },
  {
    name: 'BlockedMembers',
    getComponent: () => require('./BlockedMembersScreen').BlockedMembersScreen,
  },
];
