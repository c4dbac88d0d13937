import { randomUUID } from 'node:crypto';
import testLogins from '../../dev/testLogins.json';
import type {
  ProfileInput,
  SessionGrant,
  TownSummary,
} from '../../src/api/generated';
import { API_URL } from './environment';

export const PASSWORD = 'e2e-password';

export interface TestUser {
  grant: SessionGrant;
  email: string;
}

/** Calls the API as user and returns the parsed body. Throws on a refusal. */
export async function callApi(
  user: TestUser | null,
  method: string,
  path: string,
  body?: unknown,
) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(user && { Authorization: `Bearer ${user.grant.token}` }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns name with a suffix that no other test's data has. */
export function createUniqueName(name: string) {
  return `${name} ${randomUUID().slice(0, 6)}`;
}

export async function findTown(
  user: TestUser,
  name: string,
): Promise<TownSummary> {
  return (
    await callApi(user, 'GET', `/towns?query=${encodeURIComponent(name)}`)
  )[0];
}

/** Creates an account without a profile. */
export async function createAccount(): Promise<TestUser> {
  const email = createUniqueEmail();
  return {
    email,
    grant: await callApi(null, 'POST', '/accounts', {
      email,
      password: PASSWORD,
    }),
  };
}

export async function createUser({
  townName = 'Göteborg',
  ...overrides
}: Partial<ProfileInput> & { townName?: string } = {}) {
  const account = await createAccount();
  const homeTown = await findTown(account, townName);
  const profile = await callApi(account, 'PUT', '/me/profile', {
    displayName: createUniqueName('Runner'),
    homeTownId: homeTown.id,
    activities: ['road'],
    level: 2,
    isDiscoverable: false,
    ...overrides,
  });
  return {
    email: account.email,
    grant: { ...account.grant, hasProfile: true },
    displayName: profile.displayName as string,
    homeTown,
  };
}

/** Signs in as a demo user, such as 'maja'. */
export async function signInDemoUser(key: string): Promise<TestUser> {
  const email = `${key}@example.com`;
  return {
    email,
    grant: await callApi(null, 'POST', '/sessions', {
      email,
      password: testLogins.password,
    }),
  };
}
