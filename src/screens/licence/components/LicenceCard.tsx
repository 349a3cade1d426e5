import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getLicenceStatus,
  getPrintedExpiryDate,
  splitLicenceClasses,
  type Licence,
} from '@lutong/contract';
import {AppText, Column, HeroCard, Row, StatusChip} from '../../../components';
import {useRegions} from '../../../hooks/useRegions';
import {useToday} from '../../../hooks/useServerTime';
import {formatDate} from '../../../i18n/format';

export function LicenceCard({licence}: {licence: Licence}): ReactNode {
  const {t} = useTranslation();
  const {formatRegion} = useRegions();
  const status = getLicenceStatus(licence, useToday());
  const expiryDate = getPrintedExpiryDate(licence);
  const classes = splitLicenceClasses(licence.class);

  return (
    <HeroCard
      facts={[
        {
          label: t('licence.validUntil'),
          value: expiryDate ? formatDate(expiryDate) : t('licence.longTerm'),
        },
        {
          label: t('licence.issuedIn'),
          value: formatRegion(licence.issueRegion),
        },
      ]}>
      <Row isSpread gap="sm">
        <AppText variant="label" color="onHeroMuted">
          {t('licence.cardTitle')}
        </AppText>
        <StatusChip
          label={t(`licence.status.${status}`)}
          tone={status === 'valid' ? 'success' : 'danger'}
        />
      </Row>
      <Column gap="xs">
        <AppText variant="headline" color="onHero">
          {classes.join(' + ')}
        </AppText>
        <AppText color="onHeroMuted">
          {classes.map(code => t(`licenceClasses.${code}`)).join(' · ')}
        </AppText>
      </Column>
    </HeroCard>
  );
}
