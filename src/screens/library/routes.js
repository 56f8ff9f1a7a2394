import { ImportScreen } from './ImportScreen';
import { SongEditorScreen } from './SongEditorScreen';

export const libraryRoutes = [
  { name: 'Import', component: ImportScreen },
  { name: 'SongEditor', component: SongEditorScreen },
];
