import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useOwnProfile } from '../../hooks/useOwnProfile';
import { layout } from '../../styles/layout';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { NotificationBell } from '../notifications/NotificationBell';
import { SearchAreaButton } from '../towns/SearchAreaButton';

const MIN_WIDTH_FOR_FULL_TITLE = 360;

interface TabHeaderProps {
  title: string;
  hasSearchArea?: boolean;
}

export function TabHeader({ title, hasSearchArea = false }: TabHeaderProps) {
  const navigation = useNavigation();
  const profile = useOwnProfile();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_TITLE;
  return (
    <View style={[layout.tightRow, styles.header]}>
      <View style={layout.fill}>
        <AppText
          variant={isNarrow ? 'detailTitle' : 'screenTitle'}
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.1}
        >
          {title}
        </AppText>
        {hasSearchArea && <SearchAreaButton />}
      </View>
      <NotificationBell />
      <Touchable
        aria-label="Your profile"
        onPress={() => navigation.navigate('OwnProfile')}
        style={styles.avatar}
      >
        {profile ? (
          <Avatar user={profile} size={38} />
        ) : (
          <Icon name="account-circle-outline" size={32} />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
