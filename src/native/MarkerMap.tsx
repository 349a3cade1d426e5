import type {Coordinates} from '@lutong/contract';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import MapView, {Marker} from 'react-native-maps';
import type {LatLng} from 'react-native-maps';
import {useTheme} from 'react-native-paper';
import type {MarkerMapProps} from '../types/device';
import {getEnclosingRegion} from './mapRegion';

const LOAD_TIMEOUT_MS = 8_000;
const CAMERA_ANIMATION_MS = 300;
const CENTER_ANCHOR = {x: 0.5, y: 0.5};

function toLatLng({lat, lng}: Coordinates): LatLng {
  return {latitude: lat, longitude: lng};
}

/** Fills its parent. Apple and Google both draw the mainland in GCJ-02. */
export function MarkerMap({
  markers,
  selectedMarkerId,
  userGcj02,
  onSelectMarker,
  onUnavailable,
}: MarkerMapProps): ReactElement {
  const {colors, dark} = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const region = getEnclosingRegion(markers.map(marker => marker.gcj02));
  const selectedMarker = markers.find(marker => marker.id === selectedMarkerId);

  // Android has no availability call: without Play services or a route to
  // Google, `onMapLoaded` never fires.
  const reportUnavailable = useEffectEvent(onUnavailable);
  useEffect(() => {
    if (isLoaded || Platform.OS === 'ios') {
      return;
    }
    const timer = setTimeout(() => reportUnavailable(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  const centerSelectedMarker = useEffectEvent(() => {
    if (isLoaded && selectedMarker) {
      mapRef.current?.animateCamera(
        {center: toLatLng(selectedMarker.gcj02)},
        {duration: CAMERA_ANIMATION_MS},
      );
    }
  });
  useEffect(() => centerSelectedMarker(), [selectedMarkerId]);

  // Runs last, so it wins when markers and selection change together. The region
  // is compared by value, so a refetch does not undo the user's panning.
  const regionKey = JSON.stringify(region);
  const fitMarkers = useEffectEvent(() => {
    if (isLoaded && region) {
      mapRef.current?.animateToRegion(region, CAMERA_ANIMATION_MS);
    }
  });
  useEffect(() => fitMarkers(), [isLoaded, regionKey]);

  return (
    <MapView
      ref={mapRef}
      style={styles.map}
      initialRegion={region}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      toolbarEnabled={false}
      showsUserLocation={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      // Apple Maps never fires `onMapLoaded`.
      onMapReady={Platform.OS === 'ios' ? () => setIsLoaded(true) : undefined}
      onMapLoaded={() => setIsLoaded(true)}>
      {markers.map(marker => (
        <Marker
          key={marker.id}
          coordinate={toLatLng(marker.gcj02)}
          title={marker.title}
          accessibilityLabel={marker.title}
          // Android uses only the hue, so the two colours must differ in hue.
          pinColor={marker === selectedMarker ? colors.error : colors.primary}
          zIndex={marker === selectedMarker ? 1 : 0}
          onPress={() => onSelectMarker(marker.id)}
        />
      ))}
      {userGcj02 && (
        <Marker coordinate={toLatLng(userGcj02)} anchor={CENTER_ANCHOR}>
          <View
            style={[
              styles.userPosition,
              {backgroundColor: colors.primary, borderColor: colors.surface},
            ]}
          />
        </Marker>
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
  userPosition: {width: 18, height: 18, borderRadius: 9, borderWidth: 3},
});
