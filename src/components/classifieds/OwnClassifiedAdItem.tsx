import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { ClassifiedAdSummary } from '../../api/generated';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../styles/tokens';
import { formatElapsedTime } from '../../utils/dates';
import { formatPrice } from '../../utils/prices';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { useDialogs } from '../common/DialogProvider';
import { IconButton } from '../common/IconButton';
import { SkeletonBlock } from '../common/Skeleton';
import { Surface } from '../common/Surface';
import { Touchable } from '../common/Touchable';
import { ClassifiedAdPicture } from './ClassifiedAdPicture';
import { useSellerActions } from './useSellerActions';

const PICTURE_SIZE = 76;

interface OwnClassifiedAdItemProps {
  ad: ClassifiedAdSummary;
}

export function OwnClassifiedAdItem({ ad }: OwnClassifiedAdItemProps) {
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const { editAction, soldAction, deleteAction } = useSellerActions(ad);
  return (
    <Surface style={[layout.tightRow, styles.item]}>
      <Touchable
        onPress={() =>
          navigation.navigate('ClassifiedAd', { classifiedAdId: ad.id })
        }
        style={[layout.fill, layout.wideRow]}
      >
        <ClassifiedAdPicture ad={ad} iconSize={32} style={styles.picture} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {ad.title}
          </AppText>
          <View style={[layout.wrappingRow, styles.price]}>
            <AppText
              variant="itemTitle"
              color={ad.isSold ? 'onSurfaceVariant' : 'accentForeground'}
            >
              {formatPrice(ad)}
            </AppText>
            {ad.isSold && <Badge label="Sold" tone="warning" />}
          </View>
          <AppText variant="secondary" numberOfLines={1}>
            {joinDetails(ad.townName, formatElapsedTime(ad.createdAt))}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        label={`Manage ${ad.title}`}
        onPress={() =>
          showMenu(ad.title, [editAction, soldAction, deleteAction])
        }
      />
    </Surface>
  );
}

export function OwnClassifiedAdItemSkeleton() {
  return (
    <Surface style={[layout.wideRow, styles.item]}>
      <SkeletonBlock
        width={PICTURE_SIZE}
        height={PICTURE_SIZE}
        radius={radii.input}
      />
      <View style={[layout.fill, layout.stack]}>
        <SkeletonBlock width="75%" />
        <SkeletonBlock width="35%" height={18} />
        <SkeletonBlock width="55%" height={11} />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  item: { padding: spacing.sm + 2, paddingRight: spacing.xs },
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: radii.input,
  },
  text: { flex: 1, gap: 2 },
  price: { rowGap: 0 },
});
