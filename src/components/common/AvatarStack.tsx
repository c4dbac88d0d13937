import { View } from 'react-native';
import type { UserReference } from '../../api/generated';
import { defineStyles } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { Avatar } from './Avatar';

interface AvatarStackProps {
  users: UserReference[];
}

export function AvatarStack({ users }: AvatarStackProps) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {users.map((user, index) => (
        <View
          key={user.id}
          style={[styles.ring, index > 0 && styles.overlapping]}
        >
          <Avatar user={user} size={24} />
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  stack: { flexDirection: 'row' },
  ring: {
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.surface,
  },
  overlapping: { marginLeft: -8 },
}));
