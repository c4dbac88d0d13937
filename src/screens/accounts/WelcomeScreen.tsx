import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProviderButtons } from '../../components/accounts/ProviderButtons';
import { WelcomeIllustration } from '../../components/accounts/WelcomeIllustration';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';
import { TextButton } from '../../components/common/TextButton';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectIsSessionExpired } from '../../store/sessionSlice';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);

  useEffect(() => {
    if (isSessionExpired) {
      navigation.navigate('SignIn');
    }
  }, [isSessionExpired, navigation]);

  return (
    <Screen isEdgeToEdge>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.illustration}>
          <View style={styles.canvas}>
            <WelcomeIllustration />
          </View>
        </View>
        <View
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          <Logo />
          <AppText
            color="onSurfaceVariant"
            align="center"
            style={styles.tagline}
          >
            Find a run at your pace, near you.
          </AppText>
          <Button
            label="Create account"
            onPress={() => navigation.navigate('SignUp')}
          />
          <ProviderButtons />
          <View style={[layout.tightRow, styles.signIn]}>
            <AppText variant="label" style={styles.question}>
              Already a member?
            </AppText>
            <TextButton
              label="Sign in"
              onPress={() => navigation.navigate('SignIn')}
            />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = defineStyles(colors => ({
  content: { flexGrow: 1 },
  illustration: {
    flex: 1,
    minHeight: 260,
    backgroundColor: colors.primaryContainer,
  },
  canvas: { position: 'absolute', inset: 0 },
  panel: {
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    gap: spacing.sm + 2,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  tagline: { marginTop: -spacing.xs, marginBottom: spacing.md },
  signIn: { justifyContent: 'center' },
  question: { fontWeight: '400' },
}));
