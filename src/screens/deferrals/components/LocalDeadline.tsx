import type {ReactNode} from 'react';
import type {IsoDate} from '@lutong/contract';
import {AppText} from '../../../components';
import {formatLocalDeadline} from '../../../i18n/format';

export function LocalDeadline({date}: {date: IsoDate}): ReactNode {
  const text = formatLocalDeadline(date);
  return text ? (
    <AppText variant="caption" color="muted">
      {text}
    </AppText>
  ) : null;
}
