// The entry point of debug builds: the native services, the fakes and the dev panel.
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/services/native';
import { DevelopmentApp } from './panel/DevelopmentApp';

const services = createNativeServices();

function Root() {
  return <DevelopmentApp services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
