export const stageRoutes = [
  {
    name: 'SetlistEditor',
    getComponent: () => require('./SetlistEditorScreen').SetlistEditorScreen,
  },
  {
    name: 'SetlistSongs',
    getComponent: () => require('./SetlistSongsScreen').SetlistSongsScreen,
    options: { animation: 'slide_from_bottom' },
  },
  {
    name: 'Gig',
    getComponent: () => require('./GigScreen').GigScreen,
    options: { animation: 'fade', gestureEnabled: false, autoHideHomeIndicator: true },
  },
  { name: 'StageDisplay', getComponent: () => require('./StageDisplayScreen').StageDisplayScreen },
  { name: 'Pedals', getComponent: () => require('./PedalsScreen').PedalsScreen },
];
