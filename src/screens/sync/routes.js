export const syncRoutes = [
  { name: 'Sync', getComponent: () => require('./SyncScreen').SyncScreen },
  { name: 'SyncConflict', getComponent: () => require('./ConflictScreen').ConflictScreen },
];
