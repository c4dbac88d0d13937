import type { GroupSummary } from '../api/generated';
import { LINK_PREFIX } from '../config/links';
import { useServices } from '../services';

/** Returns a function that opens the share sheet with the group's deep link. */
export function useShareGroup(group: GroupSummary): () => void {
  const { share } = useServices();
  return () =>
    share.shareLink({
      title: group.name,
      message: `Run with ${group.name} in ${group.townName} on Pacefolk.`,
      url: `${LINK_PREFIX}groups/${group.id}`,
    });
}
