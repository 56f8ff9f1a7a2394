import { registerRootComponent } from 'expo';
import { App } from './App';
import { createCommonServices } from './src/services/createCommonServices';
import { createNativeServices } from './src/services/createNativeServices';

const services = { ...createCommonServices(), ...createNativeServices() };

registerRootComponent(function Root() {
  return <App services={services} />;
});
