import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Violation} from '@lutong/contract';
import {ListGroup, ListRow} from '../../../components';
import {useRegions} from '../../../hooks/useRegions';
import {formatOfficialTime} from '../../../i18n/format';

export function ViolationFacts({violation}: {violation: Violation}): ReactNode {
  const {t} = useTranslation();
  const {formatRegion} = useRegions();
  return (
    <ListGroup>
      {violation.paymentRef !== null && (
        <ListRow
          icon="receipt-text-check-outline"
          tone="success"
          label={t('payment.reference')}
          detail={violation.paymentRef}
        />
      )}
      <ListRow
        icon="clock-outline"
        label={t('violations.time')}
        detail={formatOfficialTime(violation.occurredAt)}
      />
      <ListRow
        icon="map-marker-outline"
        label={t('violations.place')}
        detail={`${formatRegion(violation.region)} · ${violation.place}`}
      />
      <ListRow
        icon="pound"
        label={t('violations.code')}
        detail={violation.code}
      />
    </ListGroup>
  );
}
