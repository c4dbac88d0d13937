import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../api/generated';
import { useSearchArea } from '../../hooks/useSearchArea';
import { useServices } from '../../services';
import { useAppDispatch } from '../../store/hooks';
import { requestPosition } from '../../store/locationThunks';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { computeBoundsAround } from '../../utils/mapBounds';
import { decodeLine } from '../../utils/routeLine';
import { AppText } from '../common/AppText';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { MapPin } from '../common/MapPin';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { MEETING_POINT_RADIUS_M } from '../runs/RunMap';
import { TownSearch } from '../towns/TownSearch';
import { MAX_MEETING_LABEL_LENGTH, type MeetingPoint } from './formValues';

const TOWN_RADIUS_M = 1500;
const WORLD_BOUNDS = { south: -50, west: -120, north: 65, east: 120 };

const MEETING_POINT_TEXTS = {
  title: 'Meeting point',
  instruction: 'Tap the map where you’ll meet.',
  label: 'Name of the spot',
  placeholder: 'By the ferry steps',
  missingLabel: 'Name the spot so runners can find it.',
  confirmLabel: 'Meet here',
};

interface MeetingPointPickerProps {
  texts?: typeof MEETING_POINT_TEXTS;
  /** Where the map opens without an initialValue. Defaults to the search area. */
  centre?: Coordinates | null;
  initialValue: MeetingPoint | null;
  routeLine?: string;
  onConfirm: (meetingPoint: MeetingPoint) => void;
  onClose: () => void;
}

/** A full-screen map on which the user places and names the meeting point. */
export function MeetingPointPicker({
  texts = MEETING_POINT_TEXTS,
  centre,
  initialValue,
  routeLine,
  onConfirm,
  onClose,
}: MeetingPointPickerProps) {
  const { MapView } = useServices();
  const dispatch = useAppDispatch();
  const searchArea = useSearchArea();
  const origin = centre ?? searchArea.origin;
  const [pin, setPin] = useState<Coordinates | null>(initialValue);
  const [label, setLabel] = useState(initialValue?.label ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isPositionUnavailable, setIsPositionUnavailable] = useState(false);
  const [isTownSearchVisible, setIsTownSearchVisible] = useState(false);
  const [bounds, setBounds] = useState(() => {
    if (initialValue) {
      return computeBoundsAround(initialValue, MEETING_POINT_RADIUS_M);
    }
    return origin ? computeBoundsAround(origin, TOWN_RADIUS_M) : WORLD_BOUNDS;
  });
  const lines = useMemo(
    () => (routeLine ? [{ id: 'route', points: decodeLine(routeLine) }] : []),
    [routeLine],
  );

  function movePin(coordinates: Coordinates): void {
    setPin(coordinates);
    setIsPositionUnavailable(false);
  }

  async function handlePositionPress(): Promise<void> {
    const { position } = await dispatch(requestPosition());
    if (position === null) {
      setIsPositionUnavailable(true);
      return;
    }
    movePin(position);
    setBounds(computeBoundsAround(position, MEETING_POINT_RADIUS_M));
  }

  function handleTownSelect(town: Coordinates): void {
    setIsTownSearchVisible(false);
    setBounds(computeBoundsAround(town, TOWN_RADIUS_M));
  }

  function handleConfirmPress(): void {
    setIsSubmitted(true);
    if (pin && label.trim()) {
      onConfirm({ label: label.trim(), lat: pin.lat, lng: pin.lng });
    }
  }

  return (
    <Screen>
      <View style={[layout.tightRow, styles.header]}>
        <IconButton icon="close" label="Close map" onPress={onClose} />
        <AppText variant="section" role="heading" style={layout.fill}>
          {texts.title}
        </AppText>
      </View>
      <View style={layout.fill}>
        <MapView
          bounds={bounds}
          lines={lines}
          markers={
            pin
              ? [
                  {
                    id: 'pin',
                    coordinates: pin,
                    label: 'Pin',
                    content: <MapPin symbol="flag-variant" />,
                  },
                ]
              : []
          }
          onPress={movePin}
        />
        <View style={[layout.stack, styles.mapButtons]}>
          <IconButton
            icon="magnify"
            label="Go to a town"
            variant="floating"
            onPress={() => setIsTownSearchVisible(true)}
          />
          <IconButton
            icon="crosshairs-gps"
            label="Use my position"
            variant="floating"
            onPress={handlePositionPress}
          />
        </View>
      </View>
      <BottomBar>
        {isPositionUnavailable ? (
          <Notice
            tone="warning"
            message="Your position isn’t available. Tap the map instead."
          />
        ) : (
          <Notice
            tone={isSubmitted && !pin ? 'error' : 'accent'}
            icon="gesture-tap"
            message={pin ? 'Tap the map to move the pin.' : texts.instruction}
          />
        )}
        <TextField
          label={texts.label}
          placeholder={texts.placeholder}
          value={label}
          onChangeText={setLabel}
          maxLength={MAX_MEETING_LABEL_LENGTH}
          returnKeyType="done"
          error={isSubmitted && !label.trim() ? texts.missingLabel : undefined}
        />
        <Button label={texts.confirmLabel} onPress={handleConfirmPress} />
      </BottomBar>
      <Sheet
        isTall
        title="Go to a town"
        isVisible={isTownSearchVisible}
        onClose={() => setIsTownSearchVisible(false)}
      >
        <TownSearch autoFocus onSelect={handleTownSelect} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.xs },
  mapButtons: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
