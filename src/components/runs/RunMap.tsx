import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RunDetail } from '../../api/generated';
import { useServices } from '../../services';
import { computeBoundsAround } from '../../utils/mapBounds';
import { MapPin } from '../common/MapPin';

const MEETING_POINT_RADIUS_M = 500;

interface RunMapProps {
  run: RunDetail;
}

export function RunMap({ run: { lat, lng, meetingLabel } }: RunMapProps) {
  const { MapView } = useServices();
  const bounds = useMemo(
    () => computeBoundsAround({ lat, lng }, MEETING_POINT_RADIUS_M),
    [lat, lng],
  );
  const marker = {
    id: 'meetingPoint',
    coordinates: { lat, lng },
    label: `Meeting point: ${meetingLabel}`,
    content: <MapPin symbol="flag-variant" />,
  };
  return (
    <View style={styles.map}>
      <MapView bounds={bounds} markers={[marker]} isInteractive={false} />
    </View>
  );
}

const styles = StyleSheet.create({ map: { height: 220 } });
