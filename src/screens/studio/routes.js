export const studioRoutes = [
  { name: 'Studio', getComponent: () => require('./StudioScreen').StudioScreen },
  {
    name: 'TrackAlignment',
    getComponent: () => require('./alignment/TrackAlignmentScreen').TrackAlignmentScreen,
  },
];
