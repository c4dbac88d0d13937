import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { MembershipRequest } from '../../api/generated';
import { getLevelLabel } from '../../config/levels';
import { useRequestDecision } from '../../hooks/useRequestDecision';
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
import { Touchable } from '../common/Touchable';

interface MembershipRequestItemProps {
  groupId: string;
  request: MembershipRequest;
}

export function MembershipRequestItem({
  groupId,
  request,
}: MembershipRequestItemProps) {
  const { user } = request;
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const { decideRequests, sentDecision } = useRequestDecision(groupId);
  const isApproving = sentDecision === 'approve';
  const isRejecting = sentDecision !== undefined && !isApproving;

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
        onPress: () => decideRequests([request], 'ban'),
      },
    ]);
  }

  return (
    <Surface style={styles.item}>
      <Touchable
        onPress={() => navigation.navigate('Profile', { userId: user.id })}
        style={layout.wideRow}
      >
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
      </Touchable>
      {request.answer !== '' && <AppText>{request.answer}</AppText>}
      <View style={layout.row}>
        <Button
          isCompact
          variant="secondary"
          label="Reject"
          accessibilityLabel={`Reject ${user.displayName}`}
          isBusy={isRejecting}
          isDisabled={isApproving}
          onPress={handleReject}
          style={layout.fill}
        />
        <Button
          isCompact
          label="Approve"
          accessibilityLabel={`Approve ${user.displayName}`}
          isBusy={isApproving}
          isDisabled={isRejecting}
          onPress={() => decideRequests([request], 'approve')}
          style={layout.fill}
        />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.md } });
