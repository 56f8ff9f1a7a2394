import { LicencesScreen } from './about/LicencesScreen';
import { StorageLocationsScreen } from './about/StorageLocationsScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'StorageLocations', component: StorageLocationsScreen },
  { name: 'Licences', component: LicencesScreen },
];
