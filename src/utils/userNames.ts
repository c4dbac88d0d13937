import type { UserReference } from '../api/generated';
import { formatCount } from './text';

/** Returns "Ann", "Ann and Bo" or, for more than maxNameCount users, "Ann and 2 others". */
export function formatUserNames(
  users: Pick<UserReference, 'displayName'>[],
  maxNameCount: number,
): string {
  const names = users.map(user => user.displayName);
  if (names.length <= 1) {
    return names.join();
  }
  const leadingNames = names.slice(0, Math.min(names.length, maxNameCount) - 1);
  const lastPart =
    names.length > maxNameCount
      ? formatCount(names.length - leadingNames.length, 'other')
      : names.at(-1);
  return `${leadingNames.join(', ')} and ${lastPart}`;
}
