import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import type { GroupDetail } from '../../api/generated';
import { layout } from '../../styles/layout';
import { useAppTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { TONES, type Tone } from '../../styles/tones';
import { formatElapsedTime } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface StatusDescription {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

function describeStatus({
  viewerStatus,
  requestedAt,
  cooldownEndsAt,
}: GroupDetail): StatusDescription | null {
  if (requestedAt !== null) {
    return {
      tone: 'warning',
      icon: 'clock-outline',
      title: 'Waiting for approval',
      message: `Request sent ${formatElapsedTime(requestedAt)}. We’ll let you know as soon as an admin answers.`,
    };
  }
  if (cooldownEndsAt !== null) {
    return {
      tone: 'neutral',
      icon: 'calendar-clock-outline',
      title: 'Your request wasn’t approved',
      message: `You can ask again from ${dayjs(cooldownEndsAt).format('dddd D MMMM, HH:mm')}. Public runs are still open to you.`,
    };
  }
  if (viewerStatus === 'banned') {
    return {
      tone: 'error',
      icon: 'cancel',
      title: 'You can’t join this group',
      message: 'An admin has banned you, and only an admin can lift the ban.',
    };
  }
  return null;
}

interface MembershipStatusPanelProps {
  group: GroupDetail;
}

/** Explains a pending request, a rejection or a ban. Renders nothing for other statuses. */
export function MembershipStatusPanel({ group }: MembershipStatusPanelProps) {
  const { colors } = useAppTheme();
  const description = describeStatus(group);
  if (description === null) {
    return null;
  }
  const { background, foreground } = TONES[description.tone];
  return (
    <View
      style={[
        layout.wideRow,
        styles.panel,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={description.icon} size={28} color={foreground} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={foreground} role="heading">
          {description.title}
        </AppText>
        <AppText variant="secondary" color={foreground}>
          {description.message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md + 2, borderRadius: radii.card },
  text: { flex: 1, gap: 2 },
});
