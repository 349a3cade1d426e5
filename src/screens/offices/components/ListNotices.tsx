import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getProvinceCode, isWithinRegion, resolveRegion} from '@lutong/contract';
import {AppText, Button, Column, Notice} from '../../../components';
import {useRegions} from '../../../hooks/useRegions';
import type {OfficeFilters} from '../officeFilters';
import {formatTimeZoneNote} from '../officeText';
import type {OfficeList} from '../useOfficeList';
import type {Positioning} from '../usePosition';

interface ListNoticesProps {
  list: OfficeList;
  filters: OfficeFilters;
  positioning: Positioning;
}

function Caption({text}: {text: string | undefined}): ReactNode {
  return text ? (
    <AppText variant="caption" color="muted">
      {text}
    </AppText>
  ) : null;
}

/** Explains the list's order and, where it can be done, how to get distances. */
function OrderNotice({
  list,
  filters,
  positioning: {status, enableLocation},
}: ListNoticesProps): ReactNode {
  const {t} = useTranslation();
  if (status === 'checking' || list.data?.length === 0) {
    return null;
  }
  if (status === 'abroad' || list.isFar) {
    return !filters.region && <Caption text={t('offices.position.far')} />;
  }
  if (status === 'locating' || status === 'located') {
    return list.data && <Caption text={t(`offices.position.${status}`)} />;
  }
  return (
    <Notice
      tone={status === 'requestable' ? 'accent' : 'muted'}
      icon={status === 'requestable' ? 'crosshairs-gps' : 'crosshairs-off'}
      title={t(`offices.position.${status}.title`)}
      detail={status === 'requestable' ? t('offices.position.reason') : null}>
      <Button
        variant="inline"
        label={t(`offices.position.${status}.action`)}
        onPress={enableLocation}
      />
    </Notice>
  );
}

function ProvinceFallbackNotice({list, filters}: ListNoticesProps): ReactNode {
  const {t} = useTranslation();
  const {cities, formatRegion} = useRegions();
  const [office] = list.officesOnAnyDay;
  const region = filters.region && resolveRegion(filters.region, cities);
  if (!region || !office || isWithinRegion(office.region, region)) {
    return null;
  }
  return (
    <Notice
      tone="muted"
      title={t('offices.provinceFallback', {
        city: formatRegion(region),
        province: formatRegion(getProvinceCode(region)),
      })}
    />
  );
}

export function ListNotices(props: ListNoticesProps): ReactNode {
  return (
    <Column gap="sm">
      <OrderNotice {...props} />
      <ProvinceFallbackNotice {...props} />
      <Caption text={formatTimeZoneNote()} />
    </Column>
  );
}
