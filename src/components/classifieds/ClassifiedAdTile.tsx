import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClassifiedAdSummary } from '../../api/generated';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../styles/tokens';
import { formatElapsedTime } from '../../utils/dates';
import { formatPrice } from '../../utils/prices';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { SkeletonBlock } from '../common/Skeleton';
import { Touchable } from '../common/Touchable';
import { ClassifiedAdPicture } from './ClassifiedAdPicture';

interface ClassifiedAdTileProps {
  ad: ClassifiedAdSummary;
}

export const ClassifiedAdTile = memo(function ClassifiedAdTile({
  ad,
}: ClassifiedAdTileProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('ClassifiedAd', { classifiedAdId: ad.id })
      }
      style={styles.tile}
    >
      <ClassifiedAdPicture ad={ad} iconSize={56} style={styles.picture} />
      <AppText variant="itemTitle">{formatPrice(ad)}</AppText>
      <AppText variant="label" numberOfLines={2} style={styles.title}>
        {ad.title}
      </AppText>
      <AppText variant="secondary" numberOfLines={1}>
        {joinDetails(ad.townName, formatElapsedTime(ad.createdAt))}
      </AppText>
    </Touchable>
  );
});

export function TileRowSkeleton() {
  const tile = (
    <View style={[layout.fill, layout.stack, styles.tile]}>
      <SkeletonBlock height={160} radius={radii.card} />
      <SkeletonBlock width="45%" height={16} />
      <SkeletonBlock width="85%" />
    </View>
  );
  return (
    <View style={layout.wideRow}>
      {tile}
      {tile}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { paddingBottom: spacing.xs },
  picture: {
    aspectRatio: 1,
    borderRadius: radii.card,
    marginBottom: spacing.sm,
  },
  title: { fontWeight: '400' },
});
