import {useState, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDevice} from '../../../context/device';
import {useIsOnline} from '../../../hooks/useStore';
import {RADIUS, SPACE} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';
import type {OfficeSelection} from '../useOfficeSelection';
import type {UserPosition} from '../usePosition';
import {OfficePlot} from './OfficePlot';

const WINDOW_HEIGHT_FRACTION = 0.27;

interface OfficeMapProps {
  isShown: boolean;
  selection: OfficeSelection;
  position: UserPosition | undefined;
}

/** The phone's map where it has one that can load, and otherwise the drawn plot. */
export function OfficeMap({
  isShown,
  selection,
  position,
}: OfficeMapProps): ReactNode {
  const colors = useColors();
  const {MarkerMap} = useDevice();
  const isOnline = useIsOnline();
  const height = Math.round(
    useWindowDimensions().height * WINDOW_HEIGHT_FRACTION,
  );
  const [hasMapFailed, setHasMapFailed] = useState(false);
  if (!isShown || selection.markedEntries.length === 0) {
    return null;
  }

  return (
    <View style={[styles.frame, {height, borderColor: colors.border}]}>
      {MarkerMap && isOnline && !hasMapFailed ? (
        <MarkerMap
          markers={selection.markedEntries.map(({id, rank, office}) => ({
            id,
            title: `${rank}. ${office.name}`,
            gcj02: {lat: office.lat, lng: office.lng},
          }))}
          selectedMarkerId={selection.selectedId}
          userGcj02={position ?? null}
          onSelectMarker={selection.selectMarker}
          onUnavailable={() => setHasMapFailed(true)}
        />
      ) : (
        <OfficePlot selection={selection} position={position} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
