import type {ReactNode} from 'react';
import {formatPlateNumber, type Violation} from '@lutong/contract';
import {AppText, Column} from '../../../components';
import {formatOfficialTime, formatYuan} from '../../../i18n/format';

export function ViolationSummary({
  violation,
}: {
  violation: Violation;
}): ReactNode {
  return (
    <Column gap="xs">
      <AppText variant="header">{violation.description}</AppText>
      <AppText variant="caption" color="muted">
        {[
          formatPlateNumber(violation.plateNumber),
          formatYuan(violation.fine),
          formatOfficialTime(violation.occurredAt),
        ].join(' · ')}
      </AppText>
    </Column>
  );
}
