export const joinRoutes = [
  { name: 'Join', getComponent: () => require('./JoinScreen').JoinScreen },
];
