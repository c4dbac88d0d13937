import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { RunDetail } from '../../api/generated';
import { useSession } from '../../hooks/useSession';
import { layout } from '../../styles/layout';
import { BottomBar } from '../common/BottomBar';
import { Button, type ButtonProps } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ParticipationStatus } from './ParticipationStatus';
import { isRunOpen, isRunUpcoming } from './runStatus';
import { getRunNoun } from './runText';
import { useParticipation } from './useParticipation';

interface ParticipationBarProps {
  run: RunDetail;
}

/** The viewer's status on the run and their primary action. */
export function ParticipationBar({ run }: ParticipationBarProps) {
  const navigation = useNavigation();
  const { userId } = useSession();
  const { control, isBusy } = useParticipation(run);
  const contactId =
    run.organiser?.id === userId ? undefined : run.organiser?.id;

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
  if (!primaryButton && !contactId && !isRunOpen(run)) {
    return null;
  }
  return (
    <BottomBar>
      <ParticipationStatus run={run} />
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
