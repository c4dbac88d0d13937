import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

interface ScreenProps extends PropsWithChildren {
  /** Draws under the status bar, for a map or a picture. The content then applies the inset. */
  isEdgeToEdge?: boolean;
}

/** The root of every screen: background, status bar inset and keyboard avoidance. */
export function Screen({ isEdgeToEdge = false, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The keyboard covers the bottom inset, so BottomBar keeps only its own padding above it.
  const keyboardOffset = Math.min(spacing.md - insets.bottom, 0);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.screen}
    >
      <View style={[layout.fill, !isEdgeToEdge && { paddingTop: insets.top }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
