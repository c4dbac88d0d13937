import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  /** A form that slides up closes with a cross instead of the back arrow. */
  isModal?: boolean;
}

/** The back button and the title. children are the actions on the right. */
export function ScreenHeader({
  title,
  isModal = false,
  children,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={[layout.tightRow, styles.header]}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={navigation.goBack}
      />
      <View style={layout.fill}>
        {title ? (
          <AppText variant="section" role="heading" numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingLeft: spacing.xs, paddingRight: spacing.sm },
});
