import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Photo } from '../../api/generated';
import { spacing } from '../../styles/tokens';
import { Badge } from '../common/Badge';

interface PhotoPagerProps {
  photos: Photo[];
  height: number;
  initialIndex?: number;
  renderPhoto: (photo: Photo, index: number) => ReactElement;
}

/** Window-wide pages that the user swipes through, with a counter. */
export function PhotoPager({
  photos,
  height,
  initialIndex = 0,
  renderPhoto,
}: PhotoPagerProps) {
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const pageNumber = Math.min(Math.max(pageIndex + 1, 1), photos.length);
  return (
    <View style={{ height }}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={initialIndex}
        getItemLayout={(_, index) => ({
          index,
          length: width,
          offset: width * index,
        })}
        onScroll={event =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <View style={{ width, height }}>{renderPhoto(item, index)}</View>
        )}
      />
      {photos.length > 1 && (
        <View style={styles.counter}>
          <Badge
            icon="image-multiple-outline"
            label={`${pageNumber} of ${photos.length}`}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
