import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { UserSummary } from '../../api/generated';
import { getLevelLabel } from '../../config/levels';
import { useBlockAction } from '../../hooks/useBlockAction';
import { useReportAction } from '../../hooks/useReportAction';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { useDialogs } from '../common/DialogProvider';
import { IconButton } from '../common/IconButton';
import { SkeletonBlock } from '../common/Skeleton';
import { Touchable } from '../common/Touchable';

const AVATAR_SIZE = 40;

interface ThreadHeaderProps {
  peer: UserSummary | undefined;
  isLoading: boolean;
}

export function ThreadHeader({ peer, isLoading }: ThreadHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const buildReportAction = useReportAction();
  const buildBlockAction = useBlockAction();

  function showPeerMenu(user: UserSummary): void {
    showMenu(user.displayName, [
      {
        label: 'View profile',
        icon: 'account-outline',
        onPress: () => navigation.navigate('Profile', { userId: user.id }),
      },
      {
        ...buildReportAction('user', user.id),
        description: 'To report one message, tap it',
      },
      buildBlockAction(user, navigation.goBack),
    ]);
  }

  return (
    <View style={[layout.tightRow, styles.header]}>
      <IconButton
        icon="chevron-left"
        label="Back"
        onPress={navigation.goBack}
      />
      {!peer && isLoading && (
        <View style={[layout.row, styles.peer]}>
          <SkeletonBlock
            width={AVATAR_SIZE}
            height={AVATAR_SIZE}
            radius={radii.pill}
          />
          <SkeletonBlock width="45%" />
        </View>
      )}
      {peer && (
        <Touchable
          accessibilityHint="Opens the profile"
          onPress={() => navigation.navigate('Profile', { userId: peer.id })}
          style={[layout.row, styles.peer]}
        >
          <Avatar user={peer} size={AVATAR_SIZE} />
          <View style={layout.fill}>
            <AppText variant="itemTitle" role="heading" numberOfLines={1}>
              {peer.displayName}
            </AppText>
            <AppText variant="secondary" numberOfLines={1}>
              {joinDetails(peer.homeTownName, getLevelLabel(peer.level))}
            </AppText>
          </View>
        </Touchable>
      )}
      {peer && (
        <IconButton
          icon="dots-horizontal"
          label="Conversation options"
          onPress={() => showPeerMenu(peer)}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  peer: { flex: 1, minHeight: sizes.touchTarget },
  header: {
    minHeight: 56,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
