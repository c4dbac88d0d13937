import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { RunDetail } from '../../api/generated';
import type { ColorName } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { BottomBar } from '../common/BottomBar';
import { Button, type ButtonProps } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { getRunNoun, isRunOpen, isRunUpcoming } from './runText';
import { useParticipation } from './useParticipation';

interface StatusLineProps extends PropsWithChildren {
  icon: IconName;
  color: ColorName;
  title: string;
  detail?: string;
}

function StatusLine({ icon, color, title, detail, children }: StatusLineProps) {
  return (
    <View style={layout.row}>
      <Icon name={icon} size={20} color={color} />
      <View style={layout.fill}>
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      </View>
      {children}
    </View>
  );
}

interface BarContent {
  status?: ReactNode;
  button?: ButtonProps;
}

interface ParticipationBarProps {
  run: RunDetail;
}

/** The viewer's status on the run and their primary action. */
export function ParticipationBar({ run }: ParticipationBarProps) {
  const navigation = useNavigation();
  const { isBusy, joinRun, leaveRun, joinWaitlist, leaveWaitlist } =
    useParticipation(run);
  const noun = getRunNoun(run);
  const organiserId =
    run.viewerStatus === 'organiser' ? undefined : run.organiser?.id;

  function buildManagerContent(): BarContent {
    const [label, params] = isRunUpcoming(run)
      ? [`Edit ${noun}`, { editedRunId: run.id }]
      : ['Plan it again', { duplicatedRunId: run.id }];
    return {
      button: { label, onPress: () => navigation.navigate('PlanRun', params) },
    };
  }

  function buildRunnerContent(): BarContent {
    const joinButton = {
      label: `Join ${noun}`,
      isDisabled: run.status === 'full',
      onPress: joinRun,
    };
    if (!isRunOpen(run)) {
      return {};
    }
    if (run.viewerStatus === 'participant') {
      return {
        status: (
          <StatusLine
            icon="check-circle"
            color="success"
            title={run.registrationUrl ? 'You’re going' : 'You have a place'}
            detail={
              run.registrationUrl
                ? 'Remember to register with the organiser too.'
                : undefined
            }
          />
        ),
        button: {
          label: `Leave ${noun}`,
          variant: 'secondary',
          onPress: leaveRun,
        },
      };
    }
    if (run.status !== 'full' || !isRunUpcoming(run)) {
      return { button: joinButton };
    }
    if (run.waitlistPosition !== null) {
      return {
        status: (
          <StatusLine
            icon="timer-sand"
            color="warning"
            title={`You’re number ${run.waitlistPosition} on the waitlist`}
            detail="When it’s your turn, you get the place and we tell you."
          />
        ),
        button: {
          label: 'Leave waitlist',
          variant: 'secondary',
          onPress: leaveWaitlist,
        },
      };
    }
    return {
      status: (
        <StatusLine
          icon="account-multiple"
          color="warning"
          title={`This ${noun} is full`}
          detail={`You’d be number ${run.waitlistCount + 1}`}
        >
          <Button {...joinButton} isCompact />
        </StatusLine>
      ),
      button: { label: 'Join waitlist', onPress: joinWaitlist },
    };
  }

  function handleMessagePress(userId: string): void {
    navigation.navigate('Thread', { userId, runId: run.id });
  }

  const { status, button } = run.canManage
    ? buildManagerContent()
    : buildRunnerContent();
  if (!button) {
    return organiserId ? (
      <BottomBar>
        <Button
          label="Message organiser"
          icon="chat-outline"
          variant="secondary"
          onPress={() => handleMessagePress(organiserId)}
        />
      </BottomBar>
    ) : null;
  }
  return (
    <BottomBar>
      {status}
      <View style={layout.row}>
        {organiserId && (
          <IconButton
            icon="chat-outline"
            label="Message organiser"
            variant="outlined"
            onPress={() => handleMessagePress(organiserId)}
          />
        )}
        <Button {...button} isBusy={isBusy} style={layout.fill} />
      </View>
    </BottomBar>
  );
}
