import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FollowListItem } from '../../api/generated';
import {
  useFollowPagesInfiniteQuery,
  type FollowListPath,
} from '../../api/profilePages';
import { ORGANISATION_KINDS } from '../../config/organisationKinds';
import { joinDetails } from '../../utils/text';
import { EmptyView } from '../common/EmptyView';
import { ListRow } from '../common/ListRow';
import { PaginatedList } from '../common/PaginatedList';
import { RowSkeleton } from '../common/Skeleton';
import { OpenDiscoverButton } from '../discover/OpenDiscoverButton';
import { OrganisationLogo } from '../organisations/OrganisationLogo';
import { UserRow } from './UserRow';

interface FollowListProps {
  path: FollowListPath;
  emptyTitle: string;
  emptyMessage: string;
}

export function FollowList({
  path,
  emptyTitle,
  emptyMessage,
}: FollowListProps) {
  const navigation = useNavigation();
  const query = useFollowPagesInfiniteQuery(path);

  function renderItem({ user, organisation }: FollowListItem): ReactElement {
    return (
      <>
        {user && <UserRow user={user} />}
        {organisation && (
          <ListRow
            leading={<OrganisationLogo organisation={organisation} />}
            title={organisation.name}
            subtitle={joinDetails(
              ORGANISATION_KINDS[organisation.kind].label,
              organisation.townName,
            )}
            onPress={() =>
              navigation.navigate('Organisation', {
                organisationId: organisation.id,
              })
            }
          />
        )}
      </>
    );
  }

  return (
    <PaginatedList
      query={query}
      renderItem={renderItem}
      ItemSkeleton={RowSkeleton}
      itemSpacing={0}
      emptyView={
        <EmptyView
          icon="account-heart-outline"
          title={emptyTitle}
          message={emptyMessage}
        >
          <OpenDiscoverButton segment="runners" label="Find runners" />
        </EmptyView>
      }
    />
  );
}
