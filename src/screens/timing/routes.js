import { TapLinesScreen } from './TapLinesScreen';
import { TimingScreen } from './TimingScreen';

export const timingRoutes = [
  { name: 'Timing', component: TimingScreen },
  { name: 'TapLines', component: TapLinesScreen, options: { animation: 'slide_from_bottom' } },
];
