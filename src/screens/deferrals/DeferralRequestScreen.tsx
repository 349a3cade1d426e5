import {useState, type ReactNode} from 'react';
import {ApplicationReceipt, ResourceScreen} from '../../components';
import {useApplicationSubmission} from '../../hooks/useApplicationSubmission';
import type {ScreenProps} from '../../types/navigation';
import {NoLicence} from './components/NoLicence';
import {DateStep} from './components/steps/DateStep';
import {ProofStep} from './components/steps/ProofStep';
import {ReasonStep} from './components/steps/ReasonStep';
import {ReviewStep} from './components/steps/ReviewStep';
import {TypeStep, type TypeStepProps} from './components/steps/TypeStep';
import {getDeferralOption} from './deferralOptions';
import {useDeferralDraft} from './useDeferralDraft';
import {useDeferralOverview} from './useDeferralOverview';

function RequestSteps(props: TypeStepProps): ReactNode {
  const {overview, licence, obligation} = props;
  const {draft, ...editing} = useDeferralDraft(obligation);
  const submission = useApplicationSubmission(editing.attachments);
  const [sentDraftId, setSentDraftId] = useState(draft?.id);
  const option = getDeferralOption(overview, licence, obligation);

  // When only the response was lost, the refreshed list holds the application.
  const application =
    submission.application ??
    overview.openApplications.find(({draftId}) => draftId === sentDraftId);
  if (application) {
    return <ApplicationReceipt application={application} />;
  }
  if (!draft || draft.step === 'type' || option.status !== 'eligible') {
    return <TypeStep {...props} />;
  }

  const editor = {draft, ...editing};
  const {reason, step} = draft;
  if (step === 'reason' || !reason) {
    return <ReasonStep {...editor} />;
  }
  switch (step) {
    case 'proof':
      return <ProofStep {...editor} reason={reason} />;
    case 'date':
      return <DateStep {...editor} deferralWindow={option} />;
    case 'review':
      return (
        <ReviewStep
          {...editor}
          reason={reason}
          licence={licence}
          option={option}
          submission={submission}
          onSend={() => setSentDraftId(draft.id)}
        />
      );
  }
}

export function DeferralRequestScreen({
  route,
  navigation,
}: ScreenProps<'DeferralRequest'>): ReactNode {
  const resource = useDeferralOverview();
  const overview = resource.data;
  if (!overview?.licence) {
    return (
      <ResourceScreen resource={resource}>{() => <NoLicence />}</ResourceScreen>
    );
  }
  return (
    <RequestSteps
      key={route.params.obligation}
      overview={overview}
      licence={overview.licence}
      obligation={route.params.obligation}
      onChangeObligation={obligation => navigation.setParams({obligation})}
    />
  );
}
