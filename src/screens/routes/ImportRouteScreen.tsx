import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import type { RouteDetail } from '../../api/generated';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyView } from '../../components/common/EmptyView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { getUnreadableCause } from '../../components/routes/importCauses';
import { ImportedRouteForm } from '../../components/routes/ImportedRouteForm';
import { buildNewRouteValues } from '../../components/routes/routeForm';
import { usePickTrackFile } from '../../components/routes/usePickTrackFile';
import { useTrackImport } from '../../components/routes/useTrackImport';
import { ProfileFormLoader } from '../../components/users/ProfileFormLoader';
import type { ScreenProps } from '../../navigation/types';
import { useAppTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

const TITLE = 'Import route';
const PROGRESS_LABELS = {
  reading: 'Reading file…',
  fetchingElevation: 'Looking up elevation…',
};

export function ImportRouteScreen({
  navigation,
  route: {
    params: { file, returnTo },
  },
}: ScreenProps<'ImportRoute'>) {
  const { colors } = useAppTheme();
  const trackImport = useTrackImport(file);
  const pickAnotherFile = usePickTrackFile(pickedFile =>
    navigation.setParams({ file: pickedFile }),
  );

  function handleSaved({ id: routeId }: RouteDetail): void {
    if (returnTo) {
      navigation.popTo(returnTo, { routeId }, { merge: true });
    } else {
      navigation.replace('LibraryRoute', { routeId });
    }
  }

  if (trackImport.status === 'ready') {
    const { name, points } = trackImport.track;
    return (
      <ProfileFormLoader
        title={TITLE}
        renderForm={profile => (
          <ImportedRouteForm
            title={TITLE}
            file={file}
            points={points}
            initialValues={buildNewRouteValues(profile, name)}
            onSaved={handleSaved}
          />
        )}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader isModal title={TITLE} />
      {trackImport.status === 'unreadable' && (
        <EmptyView
          icon="file-alert-outline"
          title="File not readable"
          message={getUnreadableCause(trackImport.error)}
        >
          <Button label="Choose another file" onPress={pickAnotherFile} />
        </EmptyView>
      )}
      {trackImport.status === 'elevationFailed' && (
        <EmptyView
          icon="image-filter-hdr"
          title="Couldn’t look up the elevation"
          message={`This file has none of its own, so nothing was imported. ${getErrorMessage(trackImport.error)}`}
        >
          <Button label="Try again" onPress={trackImport.retry} />
        </EmptyView>
      )}
      {(trackImport.status === 'reading' ||
        trackImport.status === 'fetchingElevation') && (
        <View aria-live="polite" style={styles.progress}>
          <ActivityIndicator
            aria-label="Importing"
            size="large"
            color={colors.accentForeground}
          />
          <AppText variant="figure" align="center">
            {PROGRESS_LABELS[trackImport.status]}
          </AppText>
          <AppText color="onSurfaceVariant" align="center" numberOfLines={2}>
            {file.name}
          </AppText>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
});
