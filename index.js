import { registerRootComponent } from 'expo';
import { App } from './App';
import { createAccountServices } from './src/services/account/createAccountServices';
import { createCommonServices } from './src/services/createCommonServices';
import { createNativeServices } from './src/services/createNativeServices';
import { createDriveServices } from './src/services/drives/createDriveServices';

const commonServices = createCommonServices();
const services = {
  ...commonServices,
  ...createNativeServices(),
  ...createAccountServices(commonServices),
  ...createDriveServices(commonServices),
};

registerRootComponent(function Root() {
  return <App services={services} />;
});
