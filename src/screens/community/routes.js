import { memberRoutes } from './members/routes';

export const communityRoutes = [
  { name: 'Arrangement', getComponent: () => require('./ArrangementScreen').ArrangementScreen },
  { name: 'SongToShare', getComponent: () => require('./SongToShareScreen').SongToShareScreen },
  {
    name: 'ShareArrangement',
    getComponent: () => require('./ShareArrangementScreen').ShareArrangementScreen,
  },
  ...memberRoutes,
];
