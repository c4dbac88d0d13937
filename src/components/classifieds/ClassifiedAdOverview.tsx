import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ClassifiedAdDetail } from '../../api/generated';
import { CLASSIFIED_CATEGORIES } from '../../config/classifiedCategories';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../styles/tokens';
import { formatElapsedTime } from '../../utils/dates';
import { formatPrice } from '../../utils/prices';
import { AdBanner } from '../ads/AdBanner';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Divider } from '../common/Divider';
import { Notice } from '../common/Notice';
import { RowSkeleton, Skeleton, SkeletonBlock } from '../common/Skeleton';
import { ExpandablePhoto } from '../media/ExpandablePhoto';
import { PhotoPager } from '../media/PhotoPager';
import { UserRow } from '../users/UserRow';
import { ClassifiedAdPicture } from './ClassifiedAdPicture';

const PHOTO_ASPECT_RATIO = 4 / 3;

interface ClassifiedAdOverviewProps {
  ad: ClassifiedAdDetail;
}

export function ClassifiedAdOverview({ ad }: ClassifiedAdOverviewProps) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
      {ad.photos.length > 0 ? (
        <PhotoPager
          photos={ad.photos}
          height={width / PHOTO_ASPECT_RATIO}
          renderPhoto={(_, index) => (
            <ExpandablePhoto
              photos={ad.photos}
              index={index}
              style={layout.fill}
            />
          )}
        />
      ) : (
        <ClassifiedAdPicture ad={ad} iconSize={72} style={styles.placeholder} />
      )}
      <View style={styles.content}>
        {ad.isSold && (
          <Notice
            tone="warning"
            icon="tag-check-outline"
            message={
              ad.isOwn
                ? 'Sold. It no longer shows in Classifieds.'
                : 'This has been sold.'
            }
          />
        )}
        <View style={layout.stack}>
          <AppText variant="detailTitle" role="heading">
            {ad.title}
          </AppText>
          <AppText
            variant="figure"
            color={ad.isSold ? 'onSurfaceVariant' : 'accentForeground'}
          >
            {formatPrice(ad)}
          </AppText>
          <View style={layout.wrappingRow}>
            <Badge {...CLASSIFIED_CATEGORIES[ad.category]} />
            <Badge icon="map-marker-outline" label={ad.townName} />
            <AppText variant="secondary">
              Listed {formatElapsedTime(ad.createdAt)}
            </AppText>
          </View>
        </View>
        {ad.description ? <AppText selectable>{ad.description}</AppText> : null}
        <Divider />
        <UserRow user={ad.seller} detail="Seller" />
        {!ad.isOwn && !ad.isSold && (
          <Notice
            tone="neutral"
            icon="shield-check-outline"
            message="Meet in a public place, and pay once you’ve seen it."
          />
        )}
        {!ad.isOwn && <AdBanner />}
      </View>
    </ScrollView>
  );
}

export function ClassifiedAdSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={260} radius={radii.card} />
      <SkeletonBlock width="75%" height={26} />
      <SkeletonBlock width="30%" height={22} />
      <SkeletonBlock />
      <RowSkeleton />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: 160 },
  content: { padding: spacing.lg, gap: spacing.lg },
});
