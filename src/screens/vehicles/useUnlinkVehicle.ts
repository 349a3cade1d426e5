import {useTranslation} from 'react-i18next';
import {formatPlateNumber, type Vehicle} from '@lutong/contract';
import {vehiclesApi} from '../../api/vehicles';
import {useAskConfirmation} from '../../context/dialog';
import {useShowToast} from '../../context/toast';
import {
  useSubmission,
  type Outcome,
  type SubmissionStatus,
} from '../../hooks/useSubmission';

interface VehicleUnlinking extends SubmissionStatus {
  /** Resolves null when the user cancels. */
  confirmAndUnlink(vehicle: Vehicle): Promise<Outcome<unknown> | null>;
}

export function useUnlinkVehicle(): VehicleUnlinking {
  const {t} = useTranslation();
  const askConfirmation = useAskConfirmation();
  const showToast = useShowToast();
  const {submit, isSubmitting, error} = useSubmission(
    vehiclesApi.unlinkVehicle,
  );

  async function confirmAndUnlink(
    vehicle: Vehicle,
  ): Promise<Outcome<unknown> | null> {
    const plate = formatPlateNumber(vehicle.plateNumber);
    const isConfirmed = await askConfirmation({
      title: t('vehicles.unlinkTitle', {plate}),
      message: t('vehicles.unlinkMessage'),
      confirmLabel: t('vehicles.unlink'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return null;
    }
    const outcome = await submit({params: {id: vehicle.id}});
    if (!outcome.error) {
      showToast(t('vehicles.unlinked', {plate}));
    }
    return outcome;
  }

  return {confirmAndUnlink, isSubmitting, error};
}
