import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FollowListItem } from '../../api/generated';
import {
  useFollowPagesInfiniteQuery,
  type FollowListPath,
} from '../../api/profilePages';
import { ORGANISATION_KINDS } from '../../config/organisationKinds';
import { joinDetails } from '../../utils/text';
import { Button } from '../common/Button';
import { EmptyView } from '../common/EmptyView';
import { ListRow } from '../common/ListRow';
import { PaginatedList } from '../common/PaginatedList';
import { RowSkeleton } from '../common/Skeleton';
import { OrganisationLogo } from '../organisations/OrganisationLogo';
import { UserRow } from './UserRow';

interface FollowListProps {
  path: FollowListPath;
  emptyTitle: string;
}

export function FollowList({ path, emptyTitle }: FollowListProps) {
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
          message="Following brings posts and new runs to your Feed."
        >
          <Button
            label="Find runners"
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true })
            }
          />
        </EmptyView>
      }
    />
  );
}
