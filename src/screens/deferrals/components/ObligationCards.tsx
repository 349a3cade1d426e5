import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {listDeadlines, OBLIGATIONS, type Licence} from '@lutong/contract';
import {
  AppText,
  Card,
  Column,
  DEADLINE_ICONS,
  DueChip,
  ErrorNotice,
  IconDisc,
  Row,
} from '../../../components';
import {formatDate} from '../../../i18n/format';
import {
  getDeferralGate,
  getDeferralOption,
  type DeferralOption,
  type DeferralOverview,
} from '../deferralOptions';
import {useDraftBlocker} from '../useDraftBlocker';
import {LocalDeadline} from './LocalDeadline';
import {OptionStatus} from './OptionStatus';
import {RequestButtons} from './RequestButtons';

function ObligationSummary({option}: {option: DeferralOption}): ReactNode {
  const {t} = useTranslation();
  const {obligation} = option;
  const dueDate = option.status === 'revoked' ? null : option.dueDate;
  return (
    <>
      <Row>
        <IconDisc
          name={DEADLINE_ICONS[obligation]}
          tone={dueDate ? 'accent' : 'muted'}
        />
        <Column gap="xs" isFlexible>
          <AppText variant="title" role="heading">
            {t(`deadlines.${obligation}`)}
          </AppText>
          <AppText variant="caption" color="muted">
            {t(`deferrals.meaning.${obligation}`)}
          </AppText>
        </Column>
      </Row>
      {dueDate !== null && (
        <>
          <Divider />
          <Column gap="xs">
            <Row isSpread gap="sm">
              <AppText variant="label">
                {t('deferrals.due', {date: formatDate(dueDate)})}
              </AppText>
              <DueChip date={dueDate} />
            </Row>
            <LocalDeadline date={dueDate} />
          </Column>
        </>
      )}
    </>
  );
}

interface ObligationCardsProps {
  overview: DeferralOverview;
  licence: Licence;
}

export function ObligationCards({
  overview,
  licence,
}: ObligationCardsProps): ReactNode {
  const gate = getDeferralGate(licence, listDeadlines([], licence)[0]?.date);
  const blocker = useDraftBlocker(gate);
  return (
    <Column>
      {blocker && <ErrorNotice tone="warning" error={blocker} gate={gate} />}
      {OBLIGATIONS.map(obligation => {
        const option = getDeferralOption(overview, licence, obligation);
        return (
          <Card key={obligation}>
            <ObligationSummary option={option} />
            <OptionStatus option={option} region={licence.issueRegion} />
            <RequestButtons option={option} isDisabled={blocker !== null} />
          </Card>
        );
      })}
    </Column>
  );
}
