import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { RunDetail } from '../../api/generated';
import { useSession } from '../../hooks/useSession';
import { layout } from '../../styles/layout';
import { BottomBar } from '../common/BottomBar';
import { Button, type ButtonProps } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ParticipationStatus, StatusLine } from './ParticipationStatus';
import { getParticipationAction, isRunUpcoming } from './runStatus';
import { getRunNoun } from './runText';
import { useParticipation } from './useParticipation';

interface ParticipationBarProps {
  run: RunDetail;
}

/** Says that the run is full, beside a disabled join button. */
function FullRunStatus({ run }: ParticipationBarProps) {
  const noun = getRunNoun(run);
  return (
    <StatusLine
      icon="account-multiple"
      color="warning"
      title={`This ${noun} is full`}
      detail={
        isRunUpcoming(run)
          ? `You’d be number ${run.waitlistCount + 1}`
          : 'The waitlist has closed'
      }
    >
      <Button label={`Join ${noun}`} isCompact isDisabled onPress={() => {}} />
    </StatusLine>
  );
}

/** The viewer's status on the run and their primary action. */
export function ParticipationBar({ run }: ParticipationBarProps) {
  const navigation = useNavigation();
  const { userId } = useSession();
  const { control, isBusy } = useParticipation(run);
  const contactId =
    run.organiser?.id === userId ? undefined : run.organiser?.id;
  const action = getParticipationAction(run);
  const isRefusedAsFull =
    run.status === 'full' &&
    !run.canManage &&
    (action === 'joinWaitlist' || action === null);

  function buildPrimaryButton(): ButtonProps | null {
    if (run.canManage) {
      const [label, params] = isRunUpcoming(run)
        ? [`Edit ${getRunNoun(run)}`, { editedRunId: run.id }]
        : ['Plan it again', { duplicatedRunId: run.id }];
      return { label, onPress: () => navigation.navigate('PlanRun', params) };
    }
    return (
      control && {
        label: control.label,
        variant: control.isLeaving ? 'secondary' : 'primary',
        isBusy,
        onPress: control.onPress,
      }
    );
  }

  function openThread(peerId: string): void {
    navigation.navigate('Thread', { userId: peerId, runId: run.id });
  }

  const primaryButton = buildPrimaryButton();
  if (!primaryButton && !contactId && !isRefusedAsFull) {
    return null;
  }
  return (
    <BottomBar>
      {isRefusedAsFull ? (
        <FullRunStatus run={run} />
      ) : (
        <ParticipationStatus run={run} />
      )}
      {primaryButton && (
        <View style={layout.row}>
          {contactId && (
            <IconButton
              icon="chat-outline"
              label="Message organiser"
              variant="outlined"
              onPress={() => openThread(contactId)}
            />
          )}
          <Button {...primaryButton} style={layout.fill} />
        </View>
      )}
      {!primaryButton && contactId && (
        <Button
          label="Message organiser"
          icon="chat-outline"
          variant="secondary"
          onPress={() => openThread(contactId)}
        />
      )}
    </BottomBar>
  );
}
