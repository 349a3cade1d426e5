import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AppText, Icon, Touchable} from '../../../components';
import {RADIUS} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';
import type {OfficeEntry} from '../officeOrder';
import {formatDistance} from '../officeText';
import {
  COMPASS_SIZE,
  MARKER_SIZE,
  NAME_LABEL_SIZE,
  RING_LABEL_SIZE,
  type PlotMarker,
} from '../plotLayout';
import type {Point, Size} from '../plotProjection';
import {RankBadge} from './RankBadge';

function getBoxStyle({x, y}: Point, {width, height}: Size): ViewStyle {
  return {left: x - width / 2, top: y - height / 2, width, height};
}

export function Compass(): ReactNode {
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

export function RingLabel({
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
        color="accent"
        allowFontScaling={false}
        style={[styles.ringText, {backgroundColor}]}>
        {formatDistance({meters, isApproximate: false})}
      </AppText>
    </View>
  );
}

interface OfficeMarkerProps {
  entry: OfficeEntry;
  marker: PlotMarker;
  isSelected: boolean;
  onPress(): void;
}

export function OfficeMarker({
  entry: {rank, office},
  marker: {center, labelCenter},
  isSelected,
  onPress,
}: OfficeMarkerProps): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      {labelCenter && (
        <View
          aria-hidden
          style={[styles.box, getBoxStyle(labelCenter, NAME_LABEL_SIZE)]}>
          <AppText
            variant="caption"
            color={isSelected ? 'text' : 'muted'}
            allowFontScaling={false}
            numberOfLines={2}
            style={[
              styles.name,
              labelCenter.x < center.x && styles.nameOnLeft,
            ]}>
            {office.name}
          </AppText>
        </View>
      )}
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={t('offices.map.marker', {rank, name: office.name})}
        onPress={onPress}
        style={[styles.box, getBoxStyle(center, MARKER_SIZE)]}>
        <RankBadge rank={rank} isSelected={isSelected} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  box: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
  compass: {top: 0, right: 0, ...COMPASS_SIZE},
  ringText: {paddingHorizontal: 2, borderRadius: RADIUS.field},
  name: {alignSelf: 'stretch', fontSize: 12, lineHeight: 16},
  nameOnLeft: {textAlign: 'right'},
});
