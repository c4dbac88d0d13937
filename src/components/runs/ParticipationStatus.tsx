import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { RunDetail } from '../../api/generated';
import type { ColorName } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { getParticipationAction, isRunOpen } from './runStatus';
import { getRunNoun } from './runText';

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

interface ParticipationStatusProps {
  run: RunDetail;
}

/** The viewer's participation or waitlist position, or why they cannot join. */
export function ParticipationStatus({ run }: ParticipationStatusProps) {
  const action = getParticipationAction(run);
  const noun = getRunNoun(run);
  if (action === 'leaveRun') {
    return (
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
    );
  }
  if (action === 'leaveWaitlist') {
    return (
      <StatusLine
        icon="timer-sand"
        color="warning"
        title={`You’re number ${run.waitlistPosition} on the waitlist`}
        detail="We tell you when you get a place."
      />
    );
  }
  if (run.canManage || !isRunOpen(run)) {
    return null;
  }
  if (run.isViewerRemoved) {
    return (
      <StatusLine
        icon="account-remove-outline"
        color="error"
        title={`The organiser removed you from this ${noun}`}
      />
    );
  }
  return run.status === 'full' ? (
    <StatusLine
      icon="account-multiple"
      color="warning"
      title={`This ${noun} is full`}
      detail={
        action === 'joinWaitlist'
          ? `You’d be number ${run.waitlistCount + 1}`
          : 'The waitlist has closed'
      }
    >
      <Button label={`Join ${noun}`} isCompact isDisabled onPress={() => {}} />
    </StatusLine>
  ) : null;
}
