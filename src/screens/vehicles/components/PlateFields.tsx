import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {
  compactIdentifier,
  hasProvincePrefix,
  listMatchingPlateTypes,
} from '@lutong/contract';
import {
  Column,
  FormTextField,
  PickerSheet,
  PlateBadge,
  Row,
  SelectField,
} from '../../../components';
import {useTextScaledSize} from '../../../hooks/useTextScaledSize';
import {composePlate, type VehicleForm} from '../vehicleForm';
import {ProvinceSheet} from './ProvinceSheet';

const SHORTEST_PLATE_LENGTH = 7;
const LONGEST_PLATE_LENGTH = 8;
const MIN_NUMBER_FIELD_WIDTH = 140;

/** Normalises `text` and moves its province, if it has one, into the picker. */
export function setPlateNumber(form: VehicleForm, text: string): void {
  const compact = compactIdentifier(text);
  const hasPrefix = hasProvincePrefix(compact);
  if (hasPrefix) {
    form.setValue('platePrefix', compact.charAt(0));
  }
  form.setValue('plateNumber', hasPrefix ? compact.slice(1) : compact, {
    shouldValidate: compact !== '',
  });
}

export function PlateFields({form}: {form: VehicleForm}): ReactNode {
  const {t} = useTranslation();
  const [openSheet, setOpenSheet] = useState<'province' | 'type'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const minWidth = useTextScaledSize(MIN_NUMBER_FIELD_WIDTH);
  const fields = form.watch();
  const {plateNumber, plateType} = composePlate(fields);
  const drawnNumber = (plateNumber || fields.platePrefix)
    .slice(0, LONGEST_PLATE_LENGTH)
    .padEnd(SHORTEST_PLATE_LENGTH, '–');

  return (
    <>
      <View style={styles.drawing} aria-hidden>
        <PlateBadge plate={{plateNumber: drawnNumber, plateType}} isLarge />
      </View>
      <Row isWrapping style={styles.plateRow}>
        <View style={styles.province}>
          <SelectField
            label={t('vehicles.province')}
            value={fields.platePrefix}
            onPress={() => setOpenSheet('province')}
          />
        </View>
        <Column isFlexible style={{minWidth}}>
          <FormTextField
            control={form.control}
            name="plateNumber"
            label={t('vehicles.plateNumber')}
            autoCapitalize="characters"
            onBlur={() => setPlateNumber(form, form.getValues('plateNumber'))}
          />
        </Column>
      </Row>
      <SelectField
        label={t('vehicles.plateType')}
        value={t(`plateTypes.${plateType}`)}
        onPress={() => setOpenSheet('type')}
      />
      {openSheet === 'province' && (
        <ProvinceSheet
          platePrefix={fields.platePrefix}
          onSelect={prefix => {
            form.setValue('platePrefix', prefix);
            form.clearErrors('plateNumber');
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'type' && (
        <PickerSheet
          title={t('vehicles.plateType')}
          options={listMatchingPlateTypes(plateNumber).map(value => ({
            value,
            label: t(`plateTypes.${value}`),
          }))}
          value={plateType}
          onSelect={type => form.setValue('plateType', type)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  drawing: {alignItems: 'center'},
  plateRow: {alignItems: 'flex-start'},
  province: {minWidth: 88},
});
