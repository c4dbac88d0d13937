import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { UserSummary } from '../../api/generated';
import { getLevelLabel } from '../../config/levels';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';

interface UserRowProps {
  user: UserSummary;
  /** Precedes the level and the town, such as "Organiser". */
  detail?: string | false;
  /** A control after the row. */
  action?: ReactNode;
}

export function UserRow({ user, detail, action }: UserRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar user={user} size={40} />}
      title={user.displayName}
      subtitle={joinDetails(
        detail,
        getLevelLabel(user.level),
        user.homeTownName,
      )}
      action={action}
      onPress={() => navigation.navigate('Profile', { userId: user.id })}
    />
  );
}
