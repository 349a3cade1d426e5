import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isOverdueByOverAYear, type IsoDate} from '@lutong/contract';
import {Notice} from '../../../components';
import {useToday} from '../../../hooks/useServerTime';

export function CancellationWarning({dueDate}: {dueDate: IsoDate}): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  return (
    isOverdueByOverAYear(dueDate, today) && (
      <Notice
        tone="warning"
        title={t('deferrals.mayBeCancelled')}
        detail={t('deferrals.mayBeCancelledHint')}
      />
    )
  );
}
