import { useEffect, useState } from 'react';
import {
  AppState,
  Linking,
  Modal,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../services';
import type { CameraPosition } from '../../services/camera';
import type { LocalFile } from '../../services/files';
import { AppThemeContext, darkTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { EmptyView } from '../common/EmptyView';
import { IconButton } from '../common/IconButton';
import { PhotoCapture } from './PhotoCapture';

interface CameraModalProps {
  initialPosition: CameraPosition;
  onUsePhoto: (file: LocalFile) => void;
  onClose: () => void;
}

/** The camera screen. It is a modal, so that it also opens before the user has a profile. */
export function CameraModal({ onClose, ...captureProps }: CameraModalProps) {
  const insets = useSafeAreaInsets();
  const { camera } = useServices();
  const [permission, setPermission] = useState(() => camera.getPermission());

  // The user can grant the permission in the system's settings and come back.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setPermission(camera.getPermission()),
    );
    return () => subscription.remove();
  }, [camera]);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Camera"
      onRequestClose={onClose}
    >
      <AppThemeContext value={darkTheme}>
        <StatusBar barStyle="light-content" />
        <View
          style={[
            styles.screen,
            { paddingTop: insets.top, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <IconButton icon="close" label="Close camera" onPress={onClose} />
          </View>
          {permission === 'granted' && <PhotoCapture {...captureProps} />}
          {permission === 'undetermined' && (
            <ScrollView>
              <EmptyView
                icon="camera-outline"
                title="Use your camera"
                message="Pacefolk uses the camera only while this screen is open."
              >
                <Button
                  label="Continue"
                  onPress={() => camera.requestPermission().then(setPermission)}
                />
              </EmptyView>
            </ScrollView>
          )}
          {permission === 'denied' && (
            <ScrollView>
              <EmptyView
                icon="camera-off-outline"
                title="Camera access is off"
                message="Turn it on for Pacefolk in Settings, or go back and choose a photo from your gallery."
              >
                <Button
                  label="Open Settings"
                  onPress={() => Linking.openSettings()}
                />
                <Button label="Go back" variant="secondary" onPress={onClose} />
              </EmptyView>
            </ScrollView>
          )}
        </View>
      </AppThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.photoBackdrop },
  header: { padding: spacing.sm },
});
