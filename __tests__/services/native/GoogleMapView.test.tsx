import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { GoogleMapView } from '../../../src/services/native/GoogleMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View: MockView } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <MockView aria-label="Map" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: MockView,
    Polyline: MockView,
  };
});

const BOUNDS = { south: 56, west: 10, north: 58, east: 14 };
const REGION = {
  latitude: 57,
  longitude: 12,
  latitudeDelta: 2,
  longitudeDelta: 4,
};
const MARKER = {
  id: 'start',
  coordinates: { lat: 57, lng: 12 },
  content: <View />,
  label: 'Start',
};

const fireMapEvent = (name, event) =>
  fireEvent(screen.getByLabelText('Map'), name, event);
const fireLayout = () =>
  fireMapEvent('layout', { nativeEvent: { layout: { height: 300 } } });

beforeEach(() => mockAnimateToRegion.mockClear());

it('does not move the camera before the map has a size', () => {
  render(<GoogleMapView bounds={BOUNDS} />);
  fireMapEvent('mapReady');
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

it('fits bounds that changed before the map was ready, without animation', () => {
  render(<GoogleMapView bounds={{ ...BOUNDS, north: 60 }} />);
  fireLayout();
  screen.rerender(<GoogleMapView bounds={BOUNDS} />);
  fireMapEvent('mapReady');
  expect(mockAnimateToRegion.mock.calls).toEqual([[REGION, 0]]);
});

it('animates to later bounds', () => {
  render(<GoogleMapView bounds={{ ...BOUNDS, north: 60 }} />);
  fireLayout();
  fireMapEvent('mapReady');
  screen.rerender(<GoogleMapView bounds={BOUNDS} />);
  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(REGION, 400);
});

it('reports the visible region as bounds', () => {
  const onBoundsChange = jest.fn();
  render(<GoogleMapView bounds={BOUNDS} onBoundsChange={onBoundsChange} />);
  fireMapEvent('regionChangeComplete', REGION);
  expect(onBoundsChange).toHaveBeenCalledWith(BOUNDS);
});

it('stops a marker press from propagating to the map', () => {
  render(<GoogleMapView bounds={BOUNDS} markers={[MARKER]} />);
  expect(screen.getByLabelText('Start')).toHaveProp('stopPropagation', true);
});

it('stops tracking a marker after it is drawn', () => {
  render(<GoogleMapView bounds={BOUNDS} markers={[MARKER]} />);
  act(() => jest.advanceTimersByTime(1_000));
  expect(screen.getByLabelText('Start')).toHaveProp('tracksViewChanges', false);
});

it('passes a press on a marker without onPress to the map', () => {
  const onPress = jest.fn();
  render(
    <GoogleMapView bounds={BOUNDS} markers={[MARKER]} onPress={onPress} />,
  );
  fireEvent.press(screen.getByLabelText('Start'));
  expect(onPress).toHaveBeenCalledWith(MARKER.coordinates);
});
