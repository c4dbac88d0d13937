import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import { useGetSubscriptionOverviewQuery } from '../../api/generated';
import { useServices } from '../../services';
import type { AdSlotProps } from '../../services/ads';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { Badge } from '../common/Badge';
import { TextButton } from '../common/TextButton';

interface AdBannerProps {
  slotIndex?: number;
}

/** A labelled ad. Renders nothing without an AdSlot or for a user with unlimited access. */
export function AdBanner({ slotIndex = 0 }: AdBannerProps) {
  const { AdSlot } = useServices();
  return AdSlot && <LabelledAd AdSlot={AdSlot} slotIndex={slotIndex} />;
}

interface LabelledAdProps extends AdSlotProps {
  AdSlot: ComponentType<AdSlotProps>;
}

function LabelledAd({ AdSlot, slotIndex }: LabelledAdProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  // Banners mount as the list scrolls, which must not cause requests.
  const { data: overview } = useGetSubscriptionOverviewQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  if (!overview || overview.quota.hasUnlimitedAccess) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <View style={styles.header}>
        <Badge label="Advertisement" />
        <TextButton
          label="Remove ads"
          color="onSurfaceVariant"
          onPress={() => navigation.navigate('Paywall')}
        />
      </View>
      <AdSlot slotIndex={slotIndex} />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  banner: {
    paddingHorizontal: spacing.md + 2,
    paddingBottom: spacing.md + 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
