import { Image, StyleSheet, Text, View } from 'react-native';
import type { UserReference } from '../../api/generated';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { useTint } from '../../styles/theme';
import { getInitials } from '../../utils/text';

const MIN_SIZE_FOR_TWO_INITIALS = 32;

interface AvatarProps {
  user: UserReference;
  size?: number;
}

/** The user's photo over tinted initials, which show while it loads or if there is none. */
export function Avatar({ user, size = 44 }: AvatarProps) {
  const tint = useTint(user.id);
  const getMediaUrl = useMediaUrl();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: tint.background,
        },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.initials,
          { color: tint.foreground, fontSize: Math.max(size * 0.37, 11) },
        ]}
      >
        {getInitials(
          user.displayName,
          size < MIN_SIZE_FOR_TWO_INITIALS ? 1 : 2,
        )}
      </Text>
      {user.photo && (
        <Image
          source={{ uri: getMediaUrl(user.photo.thumbnailUrl) }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  initials: { fontWeight: '700' },
});
