import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ServiceLocation} from '@lutong/contract';
import {Column, ListGroup, ListRow} from '../../../components';
import {useDevice} from '../../../context/device';
import {useShowToast} from '../../../context/toast';
import {AddressCard} from './AddressCard';

export function OfficeContact({office}: {office: ServiceLocation}): ReactNode {
  const {t} = useTranslation();
  const device = useDevice();
  const showToast = useShowToast();
  const {phone} = office;

  async function dialNumber(number: string): Promise<void> {
    const url = `tel:${number.replace(/[^\d+]/g, '')}`;
    if (!(await device.links.openUrl(url))) {
      device.copyText(number);
      showToast(t('offices.detail.cannotCall'));
    }
  }

  return (
    <Column>
      <AddressCard office={office} />
      {phone ? (
        <ListGroup>
          <ListRow
            icon="phone-outline"
            label={t('offices.detail.call')}
            value={phone}
            onPress={() => dialNumber(phone)}
          />
        </ListGroup>
      ) : null}
    </Column>
  );
}
