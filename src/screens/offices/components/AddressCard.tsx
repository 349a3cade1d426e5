import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ServiceLocation} from '@lutong/contract';
import {AppText, Card, IconDisc, Row} from '../../../components';
import {useDevice} from '../../../context/device';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {CardActions} from './CardActions';

export function AddressCard({office}: {office: ServiceLocation}): ReactNode {
  const {t} = useTranslation();
  const device = useDevice();
  // Confirmed on the button, because a sheet would cover a toast.
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? t('offices.detail.copied') : undefined);

  function copyAddress(): void {
    device.copyText(office.address);
    device.triggerHaptic('success');
    setIsCopied(true);
  }

  return (
    <Card>
      <Row>
        <IconDisc name="map-marker-outline" size={36} />
        <AppText selectable>{office.address}</AppText>
      </Row>
      <CardActions
        actions={[
          {
            icon: isCopied ? 'check' : 'content-copy',
            label: t(`offices.detail.${isCopied ? 'copied' : 'copy'}`),
            onPress: copyAddress,
          },
          {
            icon: 'share-variant-outline',
            label: t('offices.detail.share'),
            onPress: () =>
              device.links.shareText(`${office.name}\n${office.address}`),
          },
        ]}
      />
    </Card>
  );
}
