import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { RunDetail } from '../../api/generated';
import type { ColorName } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { getParticipationAction } from './runStatus';

interface StatusLineProps extends PropsWithChildren {
  icon: IconName;
  color: ColorName;
  title: string;
  detail?: string;
}

export function StatusLine({
  icon,
  color,
  title,
  detail,
  children,
}: StatusLineProps) {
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

/** The viewer's place or waitlist position. Renders nothing if they have neither. */
export function ParticipationStatus({ run }: ParticipationStatusProps) {
  switch (getParticipationAction(run)) {
    case 'leaveRun':
      return run.registrationUrl ? (
        <StatusLine
          icon="check-circle"
          color="success"
          title="You’re going"
          detail="Remember to register with the organiser too."
        />
      ) : (
        <StatusLine
          icon="check-circle"
          color="success"
          title="You have a place"
        />
      );
    case 'leaveWaitlist':
      return (
        <StatusLine
          icon="timer-sand"
          color="warning"
          title={`You’re number ${run.waitlistPosition} on the waitlist`}
          detail="We tell you when you get a place."
        />
      );
    default:
      return null;
  }
}
