import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AppText, Icon, Touchable} from '../../../components';
import {RADIUS} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';
import {formatDistance} from '../officeText';
import {
  COMPASS_SIZE,
  layOutPlot,
  MARKER_SIZE,
  RING_LABEL_SIZE,
  type Point,
  type Size,
} from '../plotLayout';
import type {OfficeSelection} from '../useOfficeSelection';
import type {UserPosition} from '../usePosition';
import {PlotBackdrop} from './PlotBackdrop';
import {RankBadge} from './RankBadge';

function getBoxStyle({x, y}: Point, {width, height}: Size): ViewStyle {
  return {left: x - width / 2, top: y - height / 2, width, height};
}

function Compass(): ReactNode {
  const {t} = useTranslation();
  return (
    <View aria-hidden style={[styles.box, styles.compass]}>
      <Icon name="navigation" color="primary" size={16} />
      <AppText variant="chip" color="primary" allowFontScaling={false}>
        {t('offices.map.north')}
      </AppText>
    </View>
  );
}

function RingLabel({
  center,
  meters,
}: {
  center: Point;
  meters: number;
}): ReactNode {
  const backgroundColor = useColors().accentTint;
  return (
    <View
      aria-hidden
      style={[styles.box, getBoxStyle(center, RING_LABEL_SIZE)]}>
      <AppText
        variant="chip"
        color="muted"
        allowFontScaling={false}
        style={[styles.ringText, {backgroundColor}]}>
        {formatDistance({meters, isApproximate: false})}
      </AppText>
    </View>
  );
}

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
      onLayout={({
        nativeEvent: {
          layout: {width, height},
        },
      }) => setSize({width, height})}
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
      {markedEntries.map(({id, rank, office: {name}}, index) => {
        const center = layout?.markers[index]?.center;
        return (
          center && (
            <Touchable
              key={id}
              role="radio"
              aria-checked={id === selectedId}
              aria-label={t('offices.map.marker', {rank, name})}
              onPress={() => selectMarker(id)}
              style={[styles.box, getBoxStyle(center, MARKER_SIZE)]}>
              <RankBadge rank={rank} isSelected={id === selectedId} />
            </Touchable>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {flex: 1},
  box: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
  compass: {top: 0, right: 0, ...COMPASS_SIZE},
  ringText: {paddingHorizontal: 2, borderRadius: RADIUS.field},
});
