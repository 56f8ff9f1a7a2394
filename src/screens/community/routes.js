import { ArrangementScreen } from './ArrangementScreen';
import { memberRoutes } from './members/routes';
import { ShareArrangementScreen } from './ShareArrangementScreen';
import { SongToShareScreen } from './SongToShareScreen';

export const communityRoutes = [
  { name: 'Arrangement', component: ArrangementScreen },
  { name: 'SongToShare', component: SongToShareScreen },
  { name: 'ShareArrangement', component: ShareArrangementScreen },
  ...memberRoutes,
];
