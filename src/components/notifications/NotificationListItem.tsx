import { useLinkTo } from '@react-navigation/native';
import { View } from 'react-native';
import type { NotificationSummary } from '../../api/generated';
import { layout } from '../../styles/layout';
import { defineStyles, useAppTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { TONES } from '../../styles/tones';
import { formatElapsedTime } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { IconTile } from '../common/IconTile';
import { RowSkeleton } from '../common/Skeleton';
import { Surface } from '../common/Surface';
import { NOTIFICATION_ICONS } from './notificationIcons';

interface NotificationListItemProps {
  notification: NotificationSummary;
  isNew: boolean;
}

export function NotificationListItem({
  notification,
  isNew,
}: NotificationListItemProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const openPath = useLinkTo();
  const { kind, title, body, path, actor, createdAt } = notification;
  const { icon, tone } = NOTIFICATION_ICONS[kind];
  const { background, foreground } = TONES[tone];
  return (
    <Surface
      onPress={path ? () => openPath(`/${path}`) : undefined}
      style={[styles.item, !isNew && styles.read]}
    >
      {actor ? (
        <Avatar user={actor} />
      ) : (
        <IconTile
          icon={icon}
          size={sizes.touchTarget}
          tint={{
            background: colors[background],
            foreground: colors[foreground],
          }}
        />
      )}
      <View style={[layout.fill, styles.text]}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary">{body}</AppText>
        <AppText
          variant="caption"
          color={isNew ? 'accentForeground' : 'onSurfaceVariant'}
        >
          {formatElapsedTime(createdAt)}
        </AppText>
      </View>
      {isNew && <View role="img" aria-label="Unread" style={styles.dot} />}
    </Surface>
  );
}

export function NotificationSkeleton() {
  return (
    <Surface>
      <RowSkeleton />
    </Surface>
  );
}

const useStyles = defineStyles(colors => ({
  item: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  read: { backgroundColor: colors.background },
  text: { gap: 2 },
  dot: {
    width: 10,
    height: 10,
    marginTop: spacing.xs + 1,
    borderRadius: radii.pill,
    backgroundColor: colors.accentForeground,
  },
}));
