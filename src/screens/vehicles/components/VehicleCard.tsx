import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {formatPlateNumber, type Vehicle} from '@lutong/contract';
import {AppText, Icon, Touchable} from '../../../components';
import {useShowToast} from '../../../context/toast';
import {useIsOnline} from '../../../hooks/useStore';
import {formatApiError} from '../../../i18n/format';
import {RADIUS, SPACE} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';
import {useUnlinkVehicle} from '../useUnlinkVehicle';
import {VehicleSummary} from './VehicleSummary';

export function VehicleCard({vehicle}: {vehicle: Vehicle}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const {confirmAndUnlink, isSubmitting} = useUnlinkVehicle();
  // gesture-handler's Pressable would ignore a swipe by itself, but it does not
  // pass accessibility actions to VoiceOver.
  const [isSwiped, setIsSwiped] = useState(false);

  async function unlinkVehicle(): Promise<void> {
    const outcome = await confirmAndUnlink(vehicle);
    if (outcome?.error) {
      showToast(formatApiError(outcome.error));
    }
  }

  function openDetail(): void {
    navigation.navigate('VehicleDetail', {vehicleId: vehicle.id});
  }

  function renderUnlinkAction(
    _progress: unknown,
    _translation: unknown,
    swipeable: SwipeableMethods,
  ): ReactNode {
    const tone = isOnline ? 'danger' : 'muted';
    return (
      <Touchable
        aria-label={t('vehicles.unlinkPlate', {
          plate: formatPlateNumber(vehicle.plateNumber),
        })}
        disabled={!isOnline}
        onPress={() => {
          swipeable.close();
          unlinkVehicle();
        }}
        style={[styles.action, {backgroundColor: colors[`${tone}Tint`]}]}>
        <Icon name="link-variant-off" color={tone} />
        <AppText variant="label" color={tone} isCentered>
          {t(isOnline ? 'vehicles.unlink' : 'common.offline')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      renderRightActions={renderUnlinkAction}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}>
      <Touchable
        accessibilityActions={[
          {name: 'activate'},
          ...(isOnline ? [{name: 'unlink', label: t('vehicles.unlink')}] : []),
        ]}
        onAccessibilityAction={({nativeEvent}) =>
          nativeEvent.actionName === 'unlink' ? unlinkVehicle() : openDetail()
        }
        onPress={isSwiped ? undefined : openDetail}
        style={isSubmitting && styles.dimmed}>
        <VehicleSummary vehicle={vehicle} />
      </Touchable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: 104,
    alignItems: 'center',
    gap: SPACE.xs,
    marginLeft: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  dimmed: {opacity: 0.65},
});
