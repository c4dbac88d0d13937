import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';

interface ScreenProps extends PropsWithChildren {
  /** Draws under the status bar, for a map or a picture. The content then applies the inset. */
  isEdgeToEdge?: boolean;
}

/** The root of every screen: background, status bar inset and keyboard avoidance. */
export function Screen({ isEdgeToEdge = false, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // On a tab, the tab bar holds the bottom inset and the content has none.
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so BottomBar does not keep it above the keyboard.
      keyboardVerticalOffset={isTab ? 0 : -insets.bottom}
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
