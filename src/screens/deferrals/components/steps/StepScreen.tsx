import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  Column,
  Icon,
  Notice,
  Row,
  Screen,
  StepHeading,
} from '../../../../components';
import {formatRejectReason} from '../../../../i18n/format';
import {
  DEFERRAL_STEPS,
  type DeferralDraft,
  type DeferralStep,
} from '../../../../store/deferralDrafts';

interface StepScreenProps {
  step: DeferralStep;
  draft?: DeferralDraft;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({
  step,
  draft,
  footer,
  children,
}: StepScreenProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen footer={footer}>
      <StepHeading
        stepNumber={DEFERRAL_STEPS.indexOf(step) + 1}
        stepCount={DEFERRAL_STEPS.length}
        title={t(`deferralRequest.steps.${step}`)}
      />
      {draft?.rejection && (
        <Notice
          tone="warning"
          title={t('applications.earlierRejection')}
          detail={formatRejectReason(draft.rejection)}
        />
      )}
      {children}
      {draft && (
        <Row gap="sm">
          <Icon name="content-save-check-outline" size={18} />
          <AppText variant="caption" color="muted">
            {t('deferralRequest.draftSaved')}
          </AppText>
        </Row>
      )}
    </Screen>
  );
}

export function StepButtons({
  onPrevious,
  onContinue,
}: {
  onPrevious(): void;
  onContinue(): void;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <Row>
      <Column isFlexible>
        <Button
          variant="secondary"
          label={t('deferralRequest.previous')}
          onPress={onPrevious}
        />
      </Column>
      <Column isFlexible>
        <Button label={t('common.continue')} onPress={onContinue} />
      </Column>
    </Row>
  );
}
