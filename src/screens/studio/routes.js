import { TrackAlignmentScreen } from './alignment/TrackAlignmentScreen';
import { StudioScreen } from './StudioScreen';

export const studioRoutes = [
  { name: 'Studio', component: StudioScreen },
  { name: 'TrackAlignment', component: TrackAlignmentScreen },
];
