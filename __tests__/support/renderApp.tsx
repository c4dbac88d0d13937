import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';
import { LINK_PREFIX } from '../../src/config/links';
import { SESSION_STORAGE_KEY } from '../../src/store/sessionStorage';
import { VIEWER_ID } from './factories/users';
import { installFakeApi } from './fakeApi';
import { createFakeServices, createFakeStorage } from './fakeServices';

export const SESSION_GRANT = {
  token: 'session-token',
  userId: VIEWER_ID,
  hasProfile: true,
};

/** Renders the whole app against a fake API, opened by a deep link to path. */
export function renderApp({
  path = null,
  routes = {},
  grant = SESSION_GRANT,
  services: serviceOverrides = {},
} = {}) {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(path && LINK_PREFIX + path);
  const requests = installFakeApi(routes);
  const services = createFakeServices({
    secureStorage: createFakeStorage(
      grant ? { [SESSION_STORAGE_KEY]: JSON.stringify(grant) } : {},
    ),
    ...serviceOverrides,
  });
  render(<App services={services} />);
  return { requests, services };
}
