import { JoinScreen } from './JoinScreen';

export const joinRoutes = [{ name: 'Join', component: JoinScreen }];
