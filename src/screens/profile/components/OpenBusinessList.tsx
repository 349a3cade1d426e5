import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Home} from '@lutong/contract';
import {ListGroup, ListRow, Section} from '../../../components';
import {formatYuan} from '../../../i18n/format';

export function OpenBusinessList({home}: {home: Home}): ReactNode {
  const {t} = useTranslation();
  const {violations, openBusiness, licence} = home;
  const amounts = [
    ['unhandled', violations.unhandledCount],
    ['fines', violations.totalFine],
    [
      'applications',
      openBusiness.deferrals.length + openBusiness.replacementCount,
    ],
    ['deferrals', licence?.deferrals.length ?? 0],
    ['exams', openBusiness.examCount],
    ['plates', openBusiness.plateCount],
  ] as const;
  const rows = amounts.filter(([, amount]) => amount > 0);

  return (
    <Section title={t('deletion.openTitle')}>
      <ListGroup>
        {rows.map(([name, amount]) => (
          <ListRow
            key={name}
            label={t(`deletion.open.${name}`)}
            value={name === 'fines' ? formatYuan(amount) : String(amount)}
          />
        ))}
        {rows.length === 0 && (
          <ListRow
            icon="check"
            tone="success"
            label={t('deletion.nothingOpen')}
          />
        )}
      </ListGroup>
    </Section>
  );
}
