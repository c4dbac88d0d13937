import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useGetLibraryQuotaQuery } from '../../api/generated';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';
import { QuotaSegments } from './QuotaSegments';

/** The x/5 counter. Renders nothing for a user with unlimited access. */
export function QuotaBanner() {
  const styles = useStyles();
  const navigation = useNavigation();
  const query = useGetLibraryQuotaQuery();
  useRefetchOnFocus(query);
  const quota = query.data;
  if (!quota || quota.hasUnlimitedAccess) {
    return null;
  }
  return (
    <View style={[layout.wideRow, styles.banner]}>
      <View style={styles.counter}>
        <AppText variant="label">
          {`${quota.usedCount}/${quota.freeCount} free routes opened`}
        </AppText>
        <QuotaSegments quota={quota} />
      </View>
      <TextButton
        label="Go unlimited"
        onPress={() => navigation.navigate('Paywall')}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  banner: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.primaryContainer,
  },
  counter: { flex: 1, gap: spacing.xs, paddingVertical: spacing.xs },
}));
