import type { UnknownAction } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Coordinates, OwnProfile, RouteDetail } from '../../api/generated';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { layout } from '../../styles/layout';
import { useDialogs } from '../common/DialogProvider';
import { Screen } from '../common/Screen';
import { ElevationChart } from '../routes/ElevationChart';
import { buildNewRouteValues } from '../routes/routeForm';
import { SaveRouteSheet } from '../routes/SaveRouteSheet';
import { DraftMap } from './DraftMap';
import { DrawingHint } from './DrawingHint';
import { EditorPanel, PANEL_OVERLAP } from './EditorPanel';
import { EditorToolbar } from './EditorToolbar';
import { LegFailureNotice } from './LegFailureNotice';
import { draftActions, findReturnTarget, measureLegs } from './routeDraft';
import { useEditorBounds } from './useEditorBounds';
import { useRouteDraft } from './useRouteDraft';

interface RouteEditorProps {
  ownProfile: OwnProfile;
  onSaved: (route: RouteDetail) => void;
  onClose: () => void;
}

export function RouteEditor({
  ownProfile,
  onSaved,
  onClose,
}: RouteEditorProps) {
  const insets = useSafeAreaInsets();
  const { confirm } = useDialogs();
  const { bounds, centreOnPosition } = useEditorBounds(ownProfile.homeTown);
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

  function handleSaved(route: RouteDetail): void {
    markSaved();
    setIsSaveSheetVisible(false);
    onSaved(route);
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
          onClose={onClose}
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
        initialValues={buildNewRouteValues(ownProfile)}
        points={points}
        onSaved={handleSaved}
        onClose={() => setIsSaveSheetVisible(false)}
      />
    </Screen>
  );
}
