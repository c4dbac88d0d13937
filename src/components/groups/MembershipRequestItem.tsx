import { StyleSheet, View } from 'react-native';
import {
  useBanFromGroupMutation,
  type MembershipRequest,
} from '../../api/generated';
import { getLevelLabel } from '../../config/levels';
import { useRequestDecision } from '../../hooks/useRequestDecision';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatElapsedTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { useDialogs } from '../common/DialogProvider';
import { LevelBars } from '../common/LevelBars';
import { Surface } from '../common/Surface';

interface MembershipRequestItemProps {
  groupId: string;
  request: MembershipRequest;
}

export function MembershipRequestItem({
  groupId,
  request,
}: MembershipRequestItemProps) {
  const { user } = request;
  const { showMenu } = useDialogs();
  const { decideRequests, sentDecision } = useRequestDecision(groupId);
  const [banFromGroup] = useBanFromGroupMutation();
  const awaitWithFeedback = useRequestFeedback();

  function handleReject(): void {
    showMenu(`Reject ${user.displayName}?`, [
      {
        label: 'Reject request',
        description: 'They are told, and can ask again in 7 days',
        icon: 'close',
        onPress: () => decideRequests([request], 'reject'),
      },
      {
        label: 'Reject and ban',
        description: 'They can’t ask again until an admin lifts the ban',
        icon: 'cancel',
        isDestructive: true,
        onPress: () =>
          awaitWithFeedback(
            banFromGroup({ groupId, userId: user.id }),
            `${user.displayName} was banned`,
          ),
      },
    ]);
  }

  return (
    <Surface style={styles.item}>
      <View style={layout.wideRow}>
        <Avatar user={user} />
        <View style={layout.fill}>
          <AppText variant="itemTitle" numberOfLines={2}>
            {user.displayName}
          </AppText>
          <View style={layout.tightRow}>
            <LevelBars level={user.level} />
            <AppText variant="secondary" style={layout.shrink}>
              {joinDetails(
                getLevelLabel(user.level),
                user.homeTownName,
                formatElapsedTime(request.requestedAt),
              )}
            </AppText>
          </View>
        </View>
      </View>
      {request.answer !== '' && <AppText>{request.answer}</AppText>}
      <View style={layout.row}>
        <Button
          isCompact
          variant="secondary"
          label="Reject"
          accessibilityLabel={`Reject ${user.displayName}`}
          isBusy={sentDecision === 'reject'}
          isDisabled={sentDecision === 'approve'}
          onPress={handleReject}
          style={layout.fill}
        />
        <Button
          isCompact
          label="Approve"
          accessibilityLabel={`Approve ${user.displayName}`}
          isBusy={sentDecision === 'approve'}
          isDisabled={sentDecision === 'reject'}
          onPress={() => decideRequests([request], 'approve')}
          style={layout.fill}
        />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.md } });
