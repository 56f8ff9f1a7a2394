export const archiveRoutes = [
  { name: 'Export', getComponent: () => require('./ExportScreen').ExportScreen },
  {
    name: 'RecentlyDeleted',
    getComponent: () => require('./RecentlyDeletedScreen').RecentlyDeletedScreen,
  },
  { name: 'Restore', getComponent: () => require('./RestoreScreen').RestoreScreen },
  { name: 'ShareSong', getComponent: () => require('./ShareSongScreen').ShareSongScreen },
];
