import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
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
import {useTextScaledSize} from '../../../../hooks/useTextScaledSize';
import {formatRejectReason} from '../../../../i18n/format';
import {
  DEFERRAL_STEPS,
  type DeferralDraft,
  type DeferralStep,
} from '../../../../store/deferralDrafts';

/** Above it, a pinned footer would cover half of the step. */
const MAX_PINNED_FONT_SCALE = 1.5;
const MIN_BUTTON_WIDTH = 90;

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
  const isPinned = useWindowDimensions().fontScale <= MAX_PINNED_FONT_SCALE;
  return (
    <Screen footer={isPinned && footer}>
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
      {!isPinned && <Column>{footer}</Column>}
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
  const minWidth = useTextScaledSize(MIN_BUTTON_WIDTH);
  return (
    <Row isWrapping>
      <Column isFlexible style={{minWidth}}>
        <Button
          variant="secondary"
          label={t('deferralRequest.previous')}
          onPress={onPrevious}
        />
      </Column>
      <Column isFlexible style={{minWidth}}>
        <Button label={t('common.continue')} onPress={onContinue} />
      </Column>
    </Row>
  );
}
