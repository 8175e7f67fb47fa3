import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useColorScheme } from 'react-native';

import { renderAdapter } from './renderAdapter';
import { MapView } from '../../src/adapters/native/map/MapView';
import { darkColors } from '../../src/styles/colors';

const mockAnimateCamera = jest.fn();
jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function NativeMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return <View testID="native-map" {...props} />;
  }
  return {
    __esModule: true,
    default: NativeMapView,
    PROVIDER_GOOGLE: 'google',
    Marker: (props) => <View testID="marker" {...props} />,
    Polygon: (props) => <View testID="polygon" {...props} />,
  };
});

const CENTER = { lat: 60, lng: 10 };
const REGION = { center: CENTER, spanM: 1000 };
const CELL = { id: 'cell-1', center: CENTER, marker: { count: 3, label: '3 appeals' } };
const COORDINATE_EVENT = { nativeEvent: { coordinate: { latitude: 61, longitude: 11 } } };

function buildMap(props) {
  return <MapView region={REGION} isInteractive label="Map" {...props} />;
}

function renderMap(props = {}) {
  renderAdapter(buildMap(props));
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 400, height: 600 } } });
  return screen.getByTestId('native-map');
}

beforeEach(() => {
  jest.useFakeTimers();
  Constants.expoConfig = { extra: { platformsWithMapsKey: ['ios', 'android'] } };
  useColorScheme.mockReturnValue('light');
});

test('uses the Google provider', () => {
  expect(renderMap()).toHaveProp('provider', 'google');
});

test('shows a notice instead of mounting the map without a key', () => {
  Constants.expoConfig.extra.platformsWithMapsKey = [];

  renderAdapter(buildMap());

  expect(screen.getByText('No map in this build')).toBeOnTheScreen();
  expect(screen.queryByTestId('native-map')).toBeNull();
});

test('the dark theme uses the dark map colors', () => {
  useColorScheme.mockReturnValue('dark');

  expect(renderMap().props.customMapStyle).toContainEqual({
    elementType: 'geometry',
    stylers: [{ color: darkColors.mapLand }],
  });
});

test("the zoom makes the map's width cover spanM", () => {
  const metersPerDpAtZoom15 = 2.3887;

  const map = renderMap({ region: { center: CENTER, spanM: 400 * metersPerDpAtZoom15 } });

  expect(map.props.initialCamera.zoom).toBeCloseTo(15);
});

test('a region that changes before the map is ready is applied once it is', () => {
  const map = renderMap();
  screen.rerender(buildMap({ region: { ...REGION, center: { lat: 61, lng: 11 } } }));

  fireEvent(map, 'mapReady');

  expect(mockAnimateCamera.mock.calls).toEqual([
    [expect.objectContaining({ center: { latitude: 61, longitude: 11 } })],
  ]);
});

test.each([
  ['the same region object does not move', REGION, 0],
  ['an equal new region object moves', { ...REGION }, 1],
])('%s the camera', (_description, region, expectedMoveCount) => {
  fireEvent(renderMap(), 'mapReady');
  mockAnimateCamera.mockClear();

  screen.rerender(buildMap({ region }));

  expect(mockAnimateCamera).toHaveBeenCalledTimes(expectedMoveCount);
});

test.each(['press', 'poiClick'])('the event %s moves the pin', (eventName) => {
  const onPinChange = jest.fn();

  fireEvent(renderMap({ onPinChange }), eventName, COORDINATE_EVENT);

  expect(onPinChange).toHaveBeenCalledWith({ lat: 61, lng: 11 });
});

test('dragging moves the pin', () => {
  const onPinChange = jest.fn();
  renderMap({ pin: CENTER, onPinChange });

  fireEvent(screen.getByTestId('marker'), 'dragEnd', COORDINATE_EVENT);

  expect(screen.getByTestId('marker')).toHaveProp('draggable', true);
  expect(onPinChange).toHaveBeenCalledWith({ lat: 61, lng: 11 });
});

test('a map that is not interactive ignores touches', () => {
  const onPinChange = jest.fn();

  fireEvent.press(renderMap({ isInteractive: false, onPinChange }), COORDINATE_EVENT);

  expect(onPinChange).not.toHaveBeenCalled();
});

test("only the user's own gesture reports a new center", () => {
  const onCenterChange = jest.fn();
  const map = renderMap({ onCenterChange });

  fireEvent(map, 'regionChangeComplete', { latitude: 60, longitude: 10 }, { isGesture: false });
  fireEvent(map, 'regionChangeComplete', { latitude: 61, longitude: 11 }, { isGesture: true });

  expect(onCenterChange.mock.calls).toEqual([[{ lat: 61, lng: 11 }]]);
});

test('a center beyond the antimeridian has a valid longitude', () => {
  const onCenterChange = jest.fn();

  fireEvent(
    renderMap({ onCenterChange }),
    'regionChangeComplete',
    { latitude: -17, longitude: 180.5 },
    { isGesture: true },
  );

  expect(onCenterChange).toHaveBeenCalledWith({ lat: -17, lng: -179.5 });
});

test('a cell is a 200 m square', () => {
  renderMap({ cells: [CELL] });

  const [northWest, , southEast] = screen.getByTestId('polygon').props.coordinates;

  expect(northWest.latitude - southEast.latitude).toBeCloseTo(0.0018, 4);
  expect(southEast.longitude - northWest.longitude).toBeCloseTo(0.0036, 4);
});

test("pressing a cell's marker reports its id", () => {
  const onCellPress = jest.fn();
  renderMap({ cells: [CELL], onCellPress });

  fireEvent.press(screen.getByLabelText('3 appeals'));

  expect(onCellPress).toHaveBeenCalledWith('cell-1');
});

test.each([{ count: 4 }, { isSelected: true }])('a marker stops redrawing until it changes to %j', (changes) => {
  renderMap({ cells: [CELL] });
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);

  screen.rerender(buildMap({ cells: [{ ...CELL, marker: { ...CELL.marker, ...changes } }] }));

  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', true);
});

test('bottomInset is applied only once the map is ready', () => {
  const map = renderMap({ bottomInset: 300 });
  expect(map.props.mapPadding).toBeUndefined();

  fireEvent(map, 'mapReady');

  expect(map.props.mapPadding).toMatchObject({ bottom: 300 });
});
