import { useNavigation } from '@react-navigation/native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useGetOwnAccountQuery } from '../../api/generated';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface EmailConfirmationPromptProps {
  style?: StyleProp<ViewStyle>;
}

/** Asks the user to confirm or correct their e-mail. Renders nothing once it is confirmed. */
export function EmailConfirmationPrompt({
  style,
}: EmailConfirmationPromptProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: account } = useGetOwnAccountQuery();
  if (!account || account.isEmailConfirmed) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('AccountEmail')}
      style={[layout.wideRow, styles.prompt, style]}
    >
      <Icon name="email-alert-outline" color="warning" />
      <View style={layout.fill}>
        <AppText variant="label" color="warning">
          Confirm or correct your e-mail
        </AppText>
        <AppText
          variant="secondary"
          color="warning"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {account.email}
        </AppText>
      </View>
      <Icon name="chevron-right" color="warning" />
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  prompt: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.warningContainer,
  },
}));
