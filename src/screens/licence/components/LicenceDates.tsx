import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  findDeferral,
  getDueDate,
  OBLIGATIONS,
  type Licence,
  type Obligation,
} from '@lutong/contract';
import {
  DEADLINE_ICONS,
  DeferralLink,
  DueChip,
  ListGroup,
  ListRow,
  Section,
} from '../../../components';
import {formatDate} from '../../../i18n/format';

function ObligationRow({
  licence,
  obligation,
}: {
  licence: Licence;
  obligation: Obligation;
}): ReactNode {
  const {t} = useTranslation();
  const dueDate = getDueDate(licence, obligation);
  const deferral = findDeferral(licence, obligation);
  const heading = {
    icon: DEADLINE_ICONS[obligation],
    label: t(`deadlines.${obligation}`),
  };

  if (dueDate === null) {
    return (
      <ListRow {...heading} tone="muted" detail={t('licence.notRequired')} />
    );
  }
  const lines = [formatDate(dueDate)];
  if (deferral) {
    lines.push(
      t('licence.deferredFrom', {date: formatDate(deferral.originalDate)}),
    );
  }
  return (
    <ListRow
      {...heading}
      detail={lines.join('\n')}
      detailValue={licence.status !== 'revoked' && <DueChip date={dueDate} />}
    />
  );
}

export function LicenceDates({licence}: {licence: Licence}): ReactNode {
  const {t} = useTranslation();
  return (
    <Section title={t('licence.dueDates')}>
      <ListGroup>
        {OBLIGATIONS.map(obligation => (
          <Fragment key={obligation}>
            <ObligationRow licence={licence} obligation={obligation} />
            <DeferralLink licence={licence} obligation={obligation} />
          </Fragment>
        ))}
      </ListGroup>
    </Section>
  );
}
