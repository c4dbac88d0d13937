import {
  Image,
  Modal,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Photo } from '../../api/generated';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { layout } from '../../styles/layout';
import { AppThemeContext, darkTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { PhotoPager } from './PhotoPager';

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows photos uncropped, over the whole screen. */
export function PhotoViewer({ onClose, ...pagerProps }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const getMediaUrl = useMediaUrl();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Photos"
      onRequestClose={onClose}
    >
      <AppThemeContext value={darkTheme}>
        <StatusBar barStyle="light-content" />
        <View style={styles.screen}>
          <PhotoPager
            {...pagerProps}
            height={height - insets.bottom}
            renderPhoto={(photo, index) => (
              <Image
                accessible
                accessibilityLabel={`Photo ${index + 1}`}
                resizeMode="contain"
                source={{ uri: getMediaUrl(photo.url) }}
                style={layout.fill}
              />
            )}
          />
          <View style={[styles.closeButton, { top: insets.top + spacing.sm }]}>
            <IconButton
              variant="floating"
              icon="close"
              label="Close photo"
              onPress={onClose}
            />
          </View>
        </View>
      </AppThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.photoBackdrop },
  closeButton: { position: 'absolute', left: spacing.sm },
});
