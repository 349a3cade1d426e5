import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {IsoDate, LocationDetail} from '@lutong/contract';
import {Column, PageHeading} from '../../../components';
import {useRegions} from '../../../hooks/useRegions';
import {useServerTime} from '../../../hooks/useServerTime';
import type {OfficeDistance} from '../../../types/navigation';
import {formatDistance} from '../officeText';
import {HoursStatus} from './HoursStatus';

interface OfficeSummaryProps {
  office: LocationDetail;
  distance: OfficeDistance | undefined;
  dueDate: IsoDate | undefined;
}

export function OfficeSummary({
  office,
  distance,
  dueDate,
}: OfficeSummaryProps): ReactNode {
  const {t} = useTranslation();
  const nowMs = useServerTime();
  const region = useRegions().formatRegion(office.region);
  const hint = distance
    ? t('offices.detail.regionAndDistance', {
        region,
        distance: formatDistance(distance),
      })
    : region;
  return (
    <Column>
      <PageHeading title={office.name} hint={hint} />
      <HoursStatus office={office} nowMs={nowMs} dueDate={dueDate} />
    </Column>
  );
}
