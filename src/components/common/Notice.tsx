import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { useAppTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { TONES, type Tone } from '../../styles/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

/** An inline message, such as the reason that a form was refused. */
export function Notice({ message, tone = 'accent', icon }: NoticeProps) {
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[tone];
  const isError = tone === 'error';
  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[
        layout.row,
        styles.notice,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon
        name={
          icon ?? (isError ? 'alert-circle-outline' : 'information-outline')
        }
        size={20}
        color={foreground}
      />
      <AppText variant="secondaryStrong" color={foreground} style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.input },
});
