import { buildGroupDetail } from './factories/groups';
import { EMPTY_PAGE } from './fakeApi';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

export const GROUP_PATH = '/groups/group-id';

/** Renders the Group screen of a group with groupOverrides. */
export function renderGroup(
  groupOverrides = {},
  { tab = 'runs', routes = {} } = {},
) {
  return renderApp({
    path: `groups/group-id?tab=${tab}`,
    routes: {
      [`GET ${GROUP_PATH}`]: buildGroupDetail(groupOverrides),
      [`GET ${GROUP_PATH}/runs`]: EMPTY_PAGE,
      ...routes,
    },
  });
}

export async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

export function findRequests(requests, route) {
  return requests.filter(request => request.route === route);
}
