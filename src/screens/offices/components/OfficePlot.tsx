import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useColors} from '../../../theme/themes';
import {layOutPlot} from '../plotLayout';
import type {Size} from '../plotProjection';
import type {OfficeSelection} from '../useOfficeSelection';
import type {UserPosition} from '../usePosition';
import {PlotBackdrop} from './PlotBackdrop';
import {Compass, OfficeMarker, RingLabel} from './PlotOverlays';

interface OfficePlotProps {
  selection: OfficeSelection;
  position: UserPosition | undefined;
}

/** Draws the offices around the user, to scale and with north up. */
export function OfficePlot({
  selection: {markedEntries, selectedId, selectMarker},
  position,
}: OfficePlotProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  const offices = markedEntries.map(entry => entry.office);
  const layout = layOutPlot(offices, position, size);

  return (
    <View
      role="group"
      aria-label={t('offices.map.title')}
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.plot, {backgroundColor: colors.accentTint}]}>
      {layout && (
        <PlotBackdrop
          layout={layout}
          accuracyMeters={position?.accuracyMeters ?? 0}
          selectedIndex={offices.findIndex(({id}) => id === selectedId)}
        />
      )}
      {layout?.rings.map(
        ({meters, labelCenter}) =>
          labelCenter && (
            <RingLabel key={meters} center={labelCenter} meters={meters} />
          ),
      )}
      <Compass />
      {markedEntries.map((entry, index) => {
        const marker = layout?.markers[index];
        return (
          marker && (
            <OfficeMarker
              key={entry.id}
              entry={entry}
              marker={marker}
              isSelected={entry.id === selectedId}
              onPress={() => selectMarker(entry.id)}
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({plot: {flex: 1}});
