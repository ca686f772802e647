import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import type { MapViewProps } from '../../MapView';
import { NativeMapView } from '../NativeMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
}));

// At this latitude a degree of longitude is half a degree of latitude.
const CENTER = { lat: 60, lon: 25 };
const PADDING = { top: 0, right: 0, bottom: 256, left: 0 };
const MARKER = {
  id: 'pin',
  position: CENTER,
  content: <Text>7</Text>,
  accessibilityLabel: 'Pin',
};

const DEFAULT_PROPS: MapViewProps = {
  camera: { center: CENTER, zoom: 10 },
  padding: PADDING,
  colorScheme: 'light',
  isInteractive: true,
  isScreenFocused: true,
  markers: [],
  polylines: [],
  polygons: [],
  accessibilityLabel: 'Map',
};

function reportLayout() {
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 256, height: 512 } },
  });
}

/** Renders a ready map whose padding leaves a square of one 256-point tile. */
function renderMap(props: Partial<MapViewProps> = {}) {
  const animateToRegion = jest.fn();
  render(<NativeMapView {...DEFAULT_PROPS} {...props} />, {
    createNodeMock: () => ({ animateToRegion }),
  });
  reportLayout();
  const map = screen.getByLabelText('Map');
  fireEvent(map, 'mapReady');
  animateToRegion.mockClear();

  const updateProps = (changes: Partial<MapViewProps>) =>
    screen.rerender(
      <NativeMapView {...DEFAULT_PROPS} {...props} {...changes} />
    );
  return { map, animateToRegion, updateProps };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('camera', () => {
  it('starts at the region that the zoom level shows', () => {
    expect(renderMap().map.props.initialRegion).toEqual({
      latitude: 60,
      longitude: 25,
      longitudeDelta: 0.3515625,
      latitudeDelta: expect.closeTo(0.17578, 5),
    });
  });

  it('fits points and their margin inside the padding', () => {
    const fitPoints = [
      { lat: 59.95, lon: 25 },
      { lat: 60.05, lon: 25 },
    ];

    const { map } = renderMap({ camera: { fitPoints, margin: 28 } });

    expect(map.props.initialRegion.latitudeDelta).toBeCloseTo(0.128, 5);
  });

  it('limits the zoom when it fits a single point', () => {
    const onRegionChange = jest.fn();

    renderMap({ camera: { fitPoints: [CENTER] }, onRegionChange });

    expect(onRegionChange.mock.lastCall[0].zoom).toBe(17);
  });

  it('limits a padding that would cover the whole map', () => {
    const { map } = renderMap({ padding: { ...PADDING, top: 300 } });

    expect(map.props.mapPadding.bottom).toBe(164);
  });

  it('stays still for an equal camera', () => {
    const { animateToRegion, updateProps } = renderMap();

    updateProps({ camera: { center: { ...CENTER }, zoom: 10 } });

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it('applies the camera again when the padding changes', () => {
    const { animateToRegion, updateProps } = renderMap();

    updateProps({ padding: { ...PADDING, bottom: 100 } });

    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });

  it('keeps the view that the rider dragged to when the padding changes', () => {
    const { map, animateToRegion, updateProps } = renderMap();
    fireEvent(map, 'panDrag');

    updateProps({ padding: { ...PADDING, bottom: 100 } });

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it('returns from a drag for a new revision', () => {
    const { map, animateToRegion, updateProps } = renderMap();
    fireEvent(map, 'panDrag');

    updateProps({ camera: { center: CENTER, zoom: 10, revision: 1 } });

    expect(animateToRegion).toHaveBeenCalledWith(
      expect.objectContaining({ latitude: 60, longitude: 25 }),
      350
    );
  });
});

describe('a hidden screen', () => {
  it('repeats the last camera move when Android rebuilds the map', () => {
    const { map, animateToRegion, updateProps } = renderMap();
    updateProps({ camera: { center: { lat: 61, lon: 26 }, zoom: 10 } });

    fireEvent(map, 'mapReady');

    expect(animateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({ latitude: 61, longitude: 26 }),
      0
    );
  });

  it('reports the latest region when Android rebuilds the map', () => {
    const onRegionChange = jest.fn();
    const { map, updateProps } = renderMap({ onRegionChange });
    updateProps({ camera: { center: CENTER, zoom: 15 } });

    fireEvent(map, 'mapReady');

    expect(onRegionChange.mock.lastCall[0].zoom).toBe(15);
  });

  it('keeps a map that is ready', () => {
    renderMap().updateProps({ isScreenFocused: false });

    expect(screen.getByLabelText('Map')).toBeOnTheScreen();
  });

  it('holds no map that is not ready yet', () => {
    render(<NativeMapView {...DEFAULT_PROPS} isScreenFocused={false} />);

    reportLayout();

    expect(screen.queryByLabelText('Map')).toBeNull();
  });
});

describe('theme', () => {
  it("switches Apple's map to dark", () => {
    const { map, updateProps } = renderMap();

    updateProps({ colorScheme: 'dark' });

    expect(map.props.userInterfaceStyle).toBe('dark');
  });

  it("switches Google's map to a dark ground", () => {
    const { map, updateProps } = renderMap();

    updateProps({ colorScheme: 'dark' });

    expect(map.props.customMapStyle[0].stylers).toEqual([{ color: '#1C1D21' }]);
  });
});

describe('markers', () => {
  it('stops redrawing a marker once it is laid out', () => {
    renderMap({ markers: [MARKER] });

    act(() => jest.runOnlyPendingTimers());

    expect(screen.getByLabelText('Pin').props.tracksViewChanges).toBe(false);
  });

  it('redraws a marker whose content key changed', () => {
    const { updateProps } = renderMap({ markers: [MARKER] });
    act(() => jest.runOnlyPendingTimers());

    updateProps({ markers: [{ ...MARKER, contentKey: 'selected' }] });

    expect(screen.getByLabelText('Pin').props.tracksViewChanges).toBe(true);
  });
});

describe('presses', () => {
  it.each([
    ['press', 1],
    ['marker-press', 0],
  ])(
    'reports the action %s as %i presses on the ground',
    (action, expectedCount) => {
      const onPress = jest.fn();

      fireEvent(renderMap({ onPress }).map, 'press', {
        nativeEvent: { action },
      });

      expect(onPress).toHaveBeenCalledTimes(expectedCount);
    }
  );

  it('reports the position of a long-press', () => {
    const onLongPress = jest.fn();
    const coordinate = { latitude: 45.6, longitude: 25.5 };

    fireEvent(renderMap({ onLongPress }).map, 'longPress', {
      nativeEvent: { coordinate },
    });

    expect(onLongPress).toHaveBeenCalledWith({ lat: 45.6, lon: 25.5 });
  });
});
