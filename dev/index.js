// The entry point of debug builds: the native services, the fakes and the dev panel.
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/services/native';
import { resolveDevelopmentApiUrl } from './developmentApiUrl';
import { FakeAdSlot } from './fakes/FakeAdSlot';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakePush } from './fakes/fakePush';
import { createFakeSocialSignIn } from './fakes/fakeSocialSignIn';
import { DevelopmentApp } from './panel/DevelopmentApp';

const nativeServices = createNativeServices();
const apiUrl = resolveDevelopmentApiUrl(nativeServices.config.apiUrl);
const services = {
  ...nativeServices,
  config: { apiUrl },
  push: createFakePush(nativeServices.push),
  socialSignIn: createFakeSocialSignIn(apiUrl),
  billing: createFakeBilling(apiUrl, nativeServices.keyValueStorage),
  AdSlot: FakeAdSlot,
};

function Root() {
  return <DevelopmentApp services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
