import type {ReactNode} from 'react';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {findProvince, formatPlateNumber, type Plate} from '@lutong/contract';
import {vehiclesApi} from '../../api/vehicles';
import {
  Column,
  DocumentGuide,
  FormTextField,
  Screen,
  SubmitButton,
} from '../../components';
import {useShowToast} from '../../context/toast';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useCurrentUser} from '../../hooks/useStore';
import {extractFieldRefusal, useSubmission} from '../../hooks/useSubmission';
import type {ScreenProps} from '../../types/navigation';
import {PlateFields, setPlateNumber} from './components/PlateFields';
import {UnlinkedPlates} from './components/UnlinkedPlates';
import {vehicleFormSchema, type VehicleForm} from './vehicleForm';

export function AddVehicleScreen({
  navigation,
}: ScreenProps<'AddVehicle'>): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const homeProvince = findProvince(useCurrentUser()?.homeRegion ?? '');
  const linking = useSubmission(vehiclesApi.linkVehicle);
  const {fieldError, status} = extractFieldRefusal(
    linking,
    'vin_tail_incorrect',
  );
  const form: VehicleForm = useForm({
    resolver: zodResolver(vehicleFormSchema),
    mode: 'onTouched',
    defaultValues: {
      platePrefix: homeProvince?.platePrefix,
      plateNumber: '',
      plateType: '02',
      vinTail6: '',
    },
  });
  const {allowLeaving} = useDiscardGuard(form.formState.isDirty);

  function fillPlate({plateNumber, plateType}: Plate): void {
    form.setValue('plateType', plateType);
    setPlateNumber(form, plateNumber);
    linking.clearError();
    form.setFocus('vinTail6');
  }

  const linkVehicle = form.handleSubmit(async body => {
    const {data} = await linking.submit({body});
    if (data) {
      showToast(
        t('vehicles.linked', {plate: formatPlateNumber(data.plateNumber)}),
      );
      allowLeaving();
      if (navigation.isFocused()) {
        navigation.popTo('Vehicles');
      }
    }
  });

  return (
    <Screen
      footer={
        <SubmitButton
          label={t('vehicles.link')}
          gate={{needsVerification: true, feature: 'vehicles'}}
          submission={status}
          onPress={linkVehicle}
        />
      }>
      <UnlinkedPlates onSelect={fillPlate} />
      <Column gap="lg">
        <PlateFields form={form} />
        <FormTextField
          control={form.control}
          name="vinTail6"
          label={t('vehicles.vinTail')}
          error={fieldError}
          onChange={linking.clearError}
          autoCapitalize="characters"
          keyboardType="ascii-capable"
        />
        <DocumentGuide
          documentTitle="机动车行驶证"
          fieldLabel="车辆识别代号  LXXXXXXXXXX"
          highlightedText="123456"
          lineIndex={2}
          caption={t('vehicles.vinGuide')}
        />
      </Column>
    </Screen>
  );
}
