import type { UnknownAction } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Coordinates, RouteDetail } from '../../api/generated';
import { useDialogs } from '../../components/common/DialogProvider';
import { Screen } from '../../components/common/Screen';
import { DraftMap } from '../../components/routeEditor/DraftMap';
import { DrawingHint } from '../../components/routeEditor/DrawingHint';
import {
  EditorPanel,
  PANEL_OVERLAP,
} from '../../components/routeEditor/EditorPanel';
import { EditorToolbar } from '../../components/routeEditor/EditorToolbar';
import { LegFailureNotice } from '../../components/routeEditor/LegFailureNotice';
import {
  draftActions,
  findReturnTarget,
  measureLegs,
} from '../../components/routeEditor/routeDraft';
import { useEditorBounds } from '../../components/routeEditor/useEditorBounds';
import { useRouteDraft } from '../../components/routeEditor/useRouteDraft';
import { ElevationChart } from '../../components/routes/ElevationChart';
import { SaveRouteSheet } from '../../components/routes/SaveRouteSheet';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';

export function RouteEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'RouteEditor'>) {
  const insets = useSafeAreaInsets();
  const { confirm } = useDialogs();
  const { bounds, centreOnPosition } = useEditorBounds();
  const [draft, dispatch] = useRouteDraft();
  const [isFollowingPaths, setIsFollowingPaths] = useState(true);
  const [cursorFraction, setCursorFraction] = useState<number | null>(null);
  const [isSaveSheetVisible, setIsSaveSheetVisible] = useState(false);

  const { start, legs, pendingWaypoints, failure } = draft;
  const { points, metrics, profile, hasLength } = useMemo(
    () => measureLegs(legs),
    [legs],
  );
  const hasPendingWaypoints = pendingWaypoints.length > 0;
  const returnTarget = findReturnTarget(draft);
  const markSaved = useDiscardGuard(legs.length > 0 || hasPendingWaypoints);

  function editDraft(action: UnknownAction): void {
    setCursorFraction(null);
    dispatch(action);
  }

  function addWaypoint(coordinates: Coordinates): void {
    editDraft(
      draftActions.waypointAdded({
        coordinates,
        isStraight: !isFollowingPaths,
      }),
    );
  }

  const returnToStart = returnTarget
    ? () => addWaypoint(returnTarget)
    : undefined;

  async function handleClear(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Clear this route?',
      message: 'All the points you’ve added will be removed.',
      confirmLabel: 'Clear route',
      isDestructive: true,
    });
    if (isConfirmed) {
      editDraft(draftActions.draftCleared());
    }
  }

  function handleSaved({ id: routeId }: RouteDetail): void {
    markSaved();
    setIsSaveSheetVisible(false);
    if (params?.returnTo) {
      navigation.popTo(params.returnTo, { routeId }, { merge: true });
    } else {
      navigation.replace('LibraryRoute', { routeId });
    }
  }

  function renderPanelContent() {
    if (failure) {
      return (
        <LegFailureNotice
          failure={failure}
          onRetry={() => editDraft(draftActions.failedLegRetried())}
          onStraighten={() => editDraft(draftActions.failedLegStraightened())}
          onRemove={() => editDraft(draftActions.failedWaypointRemoved())}
        />
      );
    }
    return hasLength ? (
      <ElevationChart
        key={legs.length}
        profile={profile}
        distanceM={metrics.distanceM}
        onScrub={setCursorFraction}
      />
    ) : (
      <DrawingHint
        hasStart={start !== null}
        isFollowingPaths={isFollowingPaths}
      />
    );
  }

  return (
    <Screen isEdgeToEdge>
      <View style={layout.fill}>
        <DraftMap
          draft={draft}
          points={points}
          cursorFraction={cursorFraction}
          bounds={bounds}
          padding={{
            top: insets.top,
            right: 0,
            bottom: PANEL_OVERLAP,
            left: 0,
          }}
          onPress={addWaypoint}
          onStartPress={returnToStart}
        />
        <EditorToolbar
          isEmpty={start === null}
          isFollowingPaths={isFollowingPaths}
          onClose={navigation.goBack}
          onFollowPathsToggle={() => setIsFollowingPaths(!isFollowingPaths)}
          onUndo={() => editDraft(draftActions.lastWaypointRemoved())}
          onClear={handleClear}
          onReturnToStart={returnToStart}
          onLocate={centreOnPosition}
        />
      </View>
      <EditorPanel
        metrics={metrics}
        isResolving={hasPendingWaypoints && !failure}
        canSave={hasLength && !hasPendingWaypoints}
        onSave={() => setIsSaveSheetVisible(true)}
      >
        {renderPanelContent()}
      </EditorPanel>
      <SaveRouteSheet
        isVisible={isSaveSheetVisible}
        points={points}
        onSaved={handleSaved}
        onClose={() => setIsSaveSheetVisible(false)}
      />
    </Screen>
  );
}
