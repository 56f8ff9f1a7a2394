import { ChooseHandleScreen } from './ChooseHandleScreen';

export const memberRoutes = [{ name: 'ChooseHandle', component: ChooseHandleScreen }];
