import { ConflictScreen } from './ConflictScreen';
import { SyncScreen } from './SyncScreen';

export const syncRoutes = [
  { name: 'Sync', component: SyncScreen },
  { name: 'SyncConflict', component: ConflictScreen },
];
