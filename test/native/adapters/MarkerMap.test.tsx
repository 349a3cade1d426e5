import {act, fireEvent, render, screen} from '@testing-library/react-native';
import MapView, {Marker} from 'react-native-maps';
import {MarkerMap} from '../../../src/native/MarkerMap';
import {setPlatform} from '../support/platform';

jest.mock('react-native-maps', () => {
  class MockMapView extends require('react').Component {
    animateCamera = jest.fn();
    animateToRegion = jest.fn();
    render() {
      const {View} = require('react-native');
      return <View>{this.props.children}</View>;
    }
  }
  return {__esModule: true, default: MockMapView, Marker: 'Marker'};
});
jest.useFakeTimers();

const SOUTH_OFFICE = {id: 'south', title: 'South', gcj02: {lat: 39, lng: 116}};
const NORTH_OFFICE = {id: 'north', title: 'North', gcj02: {lat: 41, lng: 117}};
const defaultProps = {
  markers: [SOUTH_OFFICE, NORTH_OFFICE],
  selectedMarkerId: null,
  userGcj02: null,
  onSelectMarker: jest.fn(),
  onUnavailable: jest.fn(),
};

const getMapView = () => screen.UNSAFE_getByType(MapView);
const getMarkers = () => screen.UNSAFE_getAllByType(Marker);
const renderMap = (props = {}) =>
  render(<MarkerMap {...defaultProps} {...props} />);
const updateMap = props =>
  screen.rerender(<MarkerMap {...defaultProps} {...props} />);
const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

function renderLoadedMap(props = {}) {
  renderMap(props);
  fireEvent(getMapView(), 'mapLoaded');
  return getMapView().instance;
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
});

describe('camera', () => {
  test('starts on a region that encloses the markers but not the user', () => {
    renderMap({userGcj02: {lat: 51.5, lng: 0}});
    expect(getMapView().props.initialRegion).toEqual({
      latitude: 40,
      longitude: 116.5,
      latitudeDelta: 3,
      longitudeDelta: 1.5,
    });
  });

  test('refits when the markers change', () => {
    const map = renderLoadedMap();
    updateMap({markers: [NORTH_OFFICE]});
    expect(map.animateToRegion.mock.lastCall[0]).toEqual({
      latitude: 41,
      longitude: 117,
      latitudeDelta: 0.02,
      longitudeDelta: 0.02,
    });
  });

  test('does not move when equal markers are passed again', () => {
    const map = renderLoadedMap();
    map.animateToRegion.mockClear();
    updateMap({markers: [{...SOUTH_OFFICE}, {...NORTH_OFFICE}]});
    expect(map.animateToRegion).not.toHaveBeenCalled();
  });

  test('does not move for an empty marker list', () => {
    const map = renderLoadedMap({markers: []});
    expect(map.animateToRegion).not.toHaveBeenCalled();
  });

  test.each([
    ['android', 'mapLoaded'],
    ['ios', 'mapReady'],
  ])('on %s, follows the selection after %s', (os, eventName) => {
    setPlatform(os);
    renderMap();
    fireEvent(getMapView(), eventName);
    updateMap({selectedMarkerId: 'north'});
    const [camera] = getMapView().instance.animateCamera.mock.lastCall;
    expect(camera).toEqual({center: {latitude: 41, longitude: 117}});
  });
});

describe('markers', () => {
  test('a press reports the marker id', () => {
    renderLoadedMap();
    fireEvent.press(getMarkers()[1]);
    expect(defaultProps.onSelectMarker).toHaveBeenCalledWith('north');
  });

  test('the selected marker has its own colour', () => {
    renderLoadedMap({selectedMarkerId: 'north'});
    const [south, north] = getMarkers();
    expect(north.props.pinColor).not.toBe(south.props.pinColor);
  });

  test('the user is drawn at the GCJ-02 position, not by the map SDK', () => {
    renderLoadedMap({markers: [], userGcj02: {lat: 39.9, lng: 116.4}});
    expect(getMarkers()[0].props.coordinate).toEqual({
      latitude: 39.9,
      longitude: 116.4,
    });
    expect(getMapView().props.showsUserLocation).toBe(false);
  });
});

describe('onUnavailable', () => {
  test('is called on Android when no tiles load within 8 s', () => {
    renderMap();
    fireEvent(getMapView(), 'mapReady');
    advanceTime(8_000);
    expect(defaultProps.onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('is not delayed by a render with a new callback', () => {
    const onUnavailable = jest.fn();
    renderMap();
    advanceTime(5_000);
    updateMap({onUnavailable});
    advanceTime(3_000);
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('is not called after the map has loaded', () => {
    renderLoadedMap();
    advanceTime(60_000);
    expect(defaultProps.onUnavailable).not.toHaveBeenCalled();
  });

  test('is not called on iOS, where onMapLoaded never fires', () => {
    setPlatform('ios');
    renderMap();
    advanceTime(60_000);
    expect(defaultProps.onUnavailable).not.toHaveBeenCalled();
  });
});
