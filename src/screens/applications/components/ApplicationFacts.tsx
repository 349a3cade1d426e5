import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  formatPlateNumber,
  isDeferral,
  type Application,
} from '@lutong/contract';
import {photosApi} from '../../../api/photos';
import {
  AppText,
  HeroCard,
  ListGroup,
  ListRow,
  RemotePhoto,
  Row,
  Section,
  StatusChip,
} from '../../../components';
import {useRegions} from '../../../hooks/useRegions';
import {formatDate} from '../../../i18n/format';
import {STATE_STYLES} from '../stateStyles';

const PROOF_SIZE = 88;

interface ApplicationProps {
  application: Application;
}

export function ApplicationHero({application}: ApplicationProps): ReactNode {
  const {t} = useTranslation();
  const {kind, state, plateNumber} = application;
  const dateLabels = state === 'completed' ? 'granted' : 'requested';
  const facts = isDeferral(application)
    ? [
        {
          label: t(`applications.dates.${dateLabels}.from`),
          value: formatDate(application.dueDate),
        },
        {
          label: t(`applications.dates.${dateLabels}.to`),
          value: formatDate(application.requestedDate),
        },
      ]
    : undefined;
  return (
    <HeroCard facts={facts}>
      <StatusChip
        label={t(`applicationStates.${state}`)}
        tone={STATE_STYLES[state].tone}
      />
      <AppText variant="sheetTitle" color="onHero" role="heading">
        {t(`applicationKinds.${kind}`)}
      </AppText>
      {plateNumber !== null && (
        <AppText color="onHeroMuted">{formatPlateNumber(plateNumber)}</AppText>
      )}
    </HeroCard>
  );
}

export function ApplicationFacts({application}: ApplicationProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatRegion} = useRegions();
  const {reason, note, deliveryAddress, pickupOffice, region} = application;
  return (
    <Section title={t('applications.details')}>
      <ListGroup>
        <ListRow
          label={t('applications.reason')}
          value={t(`applicationReasons.${reason}`)}
          detail={note ?? undefined}
        />
        {deliveryAddress !== null && (
          <ListRow label={t('replacement.address')} detail={deliveryAddress} />
        )}
        {pickupOffice && (
          <ListRow
            label={t('replacement.office')}
            detail={`${pickupOffice.name}\n${pickupOffice.address}`}
            onPress={() =>
              navigation.navigate('Office', {officeId: pickupOffice.id})
            }
          />
        )}
        <ListRow
          label={t('applications.region')}
          value={formatRegion(region)}
        />
      </ListGroup>
    </Section>
  );
}

export function SentProof({
  application: {attachments},
}: ApplicationProps): ReactNode {
  const {t} = useTranslation();
  return (
    attachments.length > 0 && (
      <Section title={t('applications.proof')}>
        <Row gap="sm" isWrapping>
          {attachments.map((id, index) => (
            <RemotePhoto
              key={id}
              endpoint={photosApi.getAttachment}
              id={id}
              title={t('attachments.name', {number: index + 1})}
              size={PROOF_SIZE}
            />
          ))}
        </Row>
      </Section>
    )
  );
}
