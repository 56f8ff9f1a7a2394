import { StudioScreen } from './StudioScreen';

export const studioRoutes = [{ name: 'Studio', component: StudioScreen }];
