import { useState } from 'react';
import {
  Image,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Photo } from '../../api/generated';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { defineStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { PhotoViewer } from './PhotoViewer';

interface ExpandablePhotoProps {
  photos: Photo[];
  index: number;
  style: StyleProp<ViewStyle>;
}

/** photos[index], cropped to style. A press opens all the photos in a PhotoViewer. */
export function ExpandablePhoto({
  photos,
  index,
  style,
}: ExpandablePhotoProps) {
  const styles = useStyles();
  const getMediaUrl = useMediaUrl();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={
          photos.length > 1 ? `Open photo ${index + 1}` : 'Open photo'
        }
        onPress={() => setIsOpen(true)}
        style={[styles.frame, style]}
      >
        <Icon name="image-outline" size={32} color="accentForeground" />
        <Image
          source={{ uri: getMediaUrl(photos[index].url) }}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isOpen && (
        <PhotoViewer
          photos={photos}
          initialIndex={index}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = defineStyles(colors => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
}));
