import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ClassifiedAdSummary } from '../../api/generated';
import { CLASSIFIED_CATEGORIES } from '../../config/classifiedCategories';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { useTint } from '../../styles/theme';
import { Icon } from '../common/Icon';

interface ClassifiedAdPictureProps {
  ad: ClassifiedAdSummary;
  iconSize: number;
  style: StyleProp<ViewStyle>;
}

/** The first photo's thumbnail over the tinted icon of the ad's category. */
export function ClassifiedAdPicture({
  ad,
  iconSize,
  style,
}: ClassifiedAdPictureProps) {
  const tint = useTint(ad.id);
  const getMediaUrl = useMediaUrl();
  const photo = ad.photos.at(0);
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: tint.background }, style]}
    >
      <Icon
        name={CLASSIFIED_CATEGORIES[ad.category].icon}
        size={iconSize}
        tintColor={tint.foreground}
      />
      {photo && (
        <Image
          key={photo.id}
          source={{ uri: getMediaUrl(photo.thumbnailUrl) }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
