import type { GroupInput, GroupReference } from '../../src/api/generated';
import { callApi, createUniqueName, findTown, type TestUser } from './api';

/** Creates a group with approval in Göteborg, with admin as its only member. */
export async function createGroup(
  admin: TestUser,
  overrides: Partial<GroupInput> = {},
): Promise<GroupReference> {
  return callApi(admin, 'POST', '/groups', {
    name: createUniqueName('Hill Crew'),
    activity: 'trail',
    level: 3,
    townId: (await findTown(admin, 'Göteborg')).id,
    requiresApproval: true,
    ...overrides,
  });
}

export function joinGroup(user: TestUser, groupId: string, answer = '') {
  return callApi(user, 'PUT', `/groups/${groupId}/membership`, { answer });
}

export async function findGroupId(
  user: TestUser,
  name: string,
): Promise<string> {
  const { groups } = await callApi(
    user,
    'GET',
    `/name-search?query=${encodeURIComponent(name)}`,
  );
  return groups[0].id;
}
