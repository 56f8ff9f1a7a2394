export const settingsRoutes = [
  { name: 'Settings', getComponent: () => require('./SettingsScreen').SettingsScreen },
  {
    name: 'StorageLocations',
    getComponent: () => require('./about/StorageLocationsScreen').StorageLocationsScreen,
  },
  { name: 'Licences', getComponent: () => require('./about/LicencesScreen').LicencesScreen },
];
