import type {ReactNode} from 'react';
import {isActionAllowed} from '@lutong/contract';
import {ApplicationReference, Column, ResourceScreen} from '../../components';
import type {ScreenProps} from '../../types/navigation';
import {
  ApplicationFacts,
  ApplicationHero,
  SentProof,
} from './components/ApplicationFacts';
import {HistoryTimeline} from './components/HistoryTimeline';
import {OutcomeNotice} from './components/OutcomeNotice';
import {isCorrectable, ResubmitButton} from './components/ResubmitButton';
import {WithdrawButton} from './components/WithdrawButton';
import {useApplication} from './useApplication';

export function ApplicationDetailScreen({
  route,
}: ScreenProps<'ApplicationDetail'>): ReactNode {
  const resource = useApplication(route.params.applicationId);
  return (
    <ResourceScreen
      resource={resource}
      renderFooter={application =>
        isCorrectable(application) && (
          <ResubmitButton application={application} />
        )
      }>
      {application => (
        <>
          <Column>
            <ApplicationHero application={application} />
            <OutcomeNotice application={application} />
            <ApplicationReference reference={application.reference} />
          </Column>
          <HistoryTimeline history={application.history} />
          <ApplicationFacts application={application} />
          <SentProof application={application} />
          {isActionAllowed(application.state, 'withdraw') && (
            <WithdrawButton applicationId={application.id} />
          )}
        </>
      )}
    </ResourceScreen>
  );
}
