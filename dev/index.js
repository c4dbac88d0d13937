// The entry point of debug builds: the native services, the fakes and the dev panel.
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/services/native';
import { createFakePush } from './fakes/fakePush';
import { DevelopmentApp } from './panel/DevelopmentApp';

const nativeServices = createNativeServices();
const services = {
  ...nativeServices,
  push: createFakePush(nativeServices.push),
};

function Root() {
  return <DevelopmentApp services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
