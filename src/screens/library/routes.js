export const libraryRoutes = [
  { name: 'Import', getComponent: () => require('./ImportScreen').ImportScreen },
  { name: 'SongEditor', getComponent: () => require('./SongEditorScreen').SongEditorScreen },
];
