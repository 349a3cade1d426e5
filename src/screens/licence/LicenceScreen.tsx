import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {licenceApi} from '../../api/licence';
import {ListGroup, ListRow, ResourceScreen, Section} from '../../components';
import {useResource} from '../../hooks/useResource';
import {DrivingAnswer} from './components/DrivingAnswer';
import {LicenceCard} from './components/LicenceCard';
import {LicenceDates} from './components/LicenceDates';
import {LinkLicenceForm} from './components/LinkLicenceForm';
import {PointsMeter} from './components/PointsMeter';
import {UnlinkLicenceButton} from './components/UnlinkLicenceButton';

export function LicenceScreen(): ReactNode {
  const {t} = useTranslation();
  const {data, ...resource} = useResource(licenceApi.getLicence, {});
  if (data === null) {
    return <LinkLicenceForm />;
  }

  return (
    <ResourceScreen resource={{...resource, data}}>
      {licence => (
        <>
          <LicenceCard licence={licence} />
          <DrivingAnswer licence={licence} />
          <PointsMeter pointsUsed={licence.pointsUsed} />
          <LicenceDates licence={licence} />
          <Section title={t('licence.record')}>
            <ListGroup>
              <ListRow label={t('licence.number')} value={licence.number} />
              <ListRow
                label={t('licence.fileNumber')}
                value={licence.fileNumber}
              />
            </ListGroup>
          </Section>
          <UnlinkLicenceButton />
        </>
      )}
    </ResourceScreen>
  );
}
