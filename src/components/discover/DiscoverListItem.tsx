import type { DiscoverItem } from '../../api/generated';
import { GroupListItem } from '../groups/GroupListItem';
import { OrganisationListItem } from '../organisations/OrganisationListItem';
import { RunnerListItem } from './RunnerListItem';

interface DiscoverListItemProps {
  item: DiscoverItem;
}

export function DiscoverListItem({
  item: { runner, group, organisation },
}: DiscoverListItemProps) {
  return (
    <>
      {runner && <RunnerListItem runner={runner} />}
      {group && <GroupListItem group={group} />}
      {organisation && <OrganisationListItem organisation={organisation} />}
    </>
  );
}
