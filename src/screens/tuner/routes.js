import { TunerScreen } from './TunerScreen';

export const tunerRoutes = [{ name: 'Tuner', component: TunerScreen }];
