import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = [{ name: 'Settings', component: SettingsScreen }];
