import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createCommonServices } from '../src/services/createCommonServices';
import { createDevelopmentAccountServices } from './account/createDevelopmentAccountServices';
import { DeveloperApp } from './DeveloperApp';
import { createDevelopmentDriveServices } from './drives/createDevelopmentDriveServices';
import { createDeveloperControls } from './standIns/createDeveloperControls';
import { createFailingStorage } from './standIns/createFailingStorage';
import { createSwitchedNetwork } from './standIns/createSwitchedNetwork';

const commonServices = createCommonServices();
const controls = createDeveloperControls(commonServices.storage);

// Native modules throw on import in a browser, so each platform requires only its own services.
const platformServices =
  Platform.OS === 'web'
    ? require('./browser/createBrowserServices').createBrowserServices(controls)
    : require('../src/services/createNativeServices').createNativeServices();

const services = {
  ...commonServices,
  ...platformServices,
  storage: createFailingStorage(commonServices.storage, controls),
  network: createSwitchedNetwork(commonServices.network, controls),
  ...createDevelopmentAccountServices(commonServices, controls),
  ...createDevelopmentDriveServices(commonServices, controls),
};

registerRootComponent(function Root() {
  return <DeveloperApp services={services} controls={controls} />;
});
