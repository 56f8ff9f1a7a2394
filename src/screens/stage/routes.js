import { GigScreen } from './GigScreen';
import { PedalsScreen } from './PedalsScreen';
import { SetlistEditorScreen } from './SetlistEditorScreen';
import { SetlistSongsScreen } from './SetlistSongsScreen';
import { StageDisplayScreen } from './StageDisplayScreen';

export const stageRoutes = [
  { name: 'SetlistEditor', component: SetlistEditorScreen },
  {
    name: 'SetlistSongs',
    component: SetlistSongsScreen,
    options: { animation: 'slide_from_bottom' },
  },
  {
    name: 'Gig',
    component: GigScreen,
    options: { animation: 'fade', gestureEnabled: false, autoHideHomeIndicator: true },
  },
  { name: 'StageDisplay', component: StageDisplayScreen },
  { name: 'Pedals', component: PedalsScreen },
];
