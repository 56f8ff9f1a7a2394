import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createCommonServices } from '../src/services/createCommonServices';
import { DeveloperApp } from './DeveloperApp';
import { createDeveloperControls } from './standIns/createDeveloperControls';
import { createFailingStorage } from './standIns/createFailingStorage';
import { createFakeBilling } from './standIns/createFakeBilling';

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
  billing: createFakeBilling(controls),
};

registerRootComponent(function Root() {
  return <DeveloperApp services={services} controls={controls} />;
});
