import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
import { ShareSongScreen } from './ShareSongScreen';

export const archiveRoutes = [
  { name: 'RecentlyDeleted', component: RecentlyDeletedScreen },
  { name: 'ShareSong', component: ShareSongScreen },
];
