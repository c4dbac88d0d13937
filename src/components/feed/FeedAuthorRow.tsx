import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FeedAuthor } from '../../api/generated';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { GroupTile } from '../groups/GroupTile';
import { OrganisationLogo } from '../organisations/OrganisationLogo';

const PICTURE_SIZE = 40;

interface FeedAuthorRowProps {
  author: FeedAuthor;
  subtitle: string;
  action?: ReactNode;
}

/** The user, organisation or group that an item is from. A press opens its profile. */
export function FeedAuthorRow({
  author: { user, organisation, group },
  ...rowProps
}: FeedAuthorRowProps) {
  const navigation = useNavigation();
  const row = { ...rowProps, trailing: null };
  if (organisation) {
    return (
      <ListRow
        {...row}
        title={organisation.name}
        leading={
          <OrganisationLogo organisation={organisation} size={PICTURE_SIZE} />
        }
        onPress={() =>
          navigation.navigate('Organisation', {
            organisationId: organisation.id,
          })
        }
      />
    );
  }
  if (group) {
    return (
      <ListRow
        {...row}
        title={group.name}
        leading={<GroupTile group={group} size={PICTURE_SIZE} />}
        onPress={() => navigation.navigate('Group', { groupId: group.id })}
      />
    );
  }
  return user ? (
    <ListRow
      {...row}
      title={user.displayName}
      leading={<Avatar user={user} size={PICTURE_SIZE} />}
      onPress={() => navigation.navigate('Profile', { userId: user.id })}
    />
  ) : null;
}
