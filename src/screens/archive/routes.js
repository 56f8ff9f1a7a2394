import { ExportScreen } from './ExportScreen';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
import { RestoreScreen } from './RestoreScreen';
import { ShareSongScreen } from './ShareSongScreen';

export const archiveRoutes = [
  { name: 'Export', component: ExportScreen },
  { name: 'RecentlyDeleted', component: RecentlyDeletedScreen },
  { name: 'Restore', component: RestoreScreen },
  { name: 'ShareSong', component: ShareSongScreen },
];
