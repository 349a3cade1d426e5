import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {OBLIGATIONS, type Licence, type Obligation} from '@lutong/contract';
import {
  Button,
  ChoiceCard,
  Column,
  DEADLINE_ICONS,
  ErrorNotice,
  Notice,
} from '../../../../components';
import {useStoreDispatch, useStoreSelector} from '../../../../hooks/useStore';
import {createDraft, draftSaved} from '../../../../store/deferralDrafts';
import {formatOptionStatus} from '../../optionText';
import {
  getDeferralGate,
  getDeferralOption,
  type DeferralOverview,
} from '../../deferralOptions';
import {useDraftBlocker} from '../../useDraftBlocker';
import {CancellationWarning} from '../CancellationWarning';
import {OptionStatus} from '../OptionStatus';
import {StepScreen} from './StepScreen';

export interface TypeStepProps {
  overview: DeferralOverview;
  licence: Licence;
  obligation: Obligation;
  onChangeObligation(obligation: Obligation): void;
}

export function TypeStep({
  overview,
  licence,
  obligation: initialObligation,
  onChangeObligation,
}: TypeStepProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const [obligation, setObligation] = useState(initialObligation);
  const drafts = useStoreSelector(state => state.deferralDrafts);
  const options = OBLIGATIONS.map(item =>
    getDeferralOption(overview, licence, item),
  );
  const selected = getDeferralOption(overview, licence, obligation);
  const gate = getDeferralGate(licence, selected.dueDate);
  const blocker = useDraftBlocker(gate);

  function openDraft(): void {
    const savedDraft = drafts[obligation];
    dispatch(
      draftSaved({
        obligation,
        draft: savedDraft
          ? {...savedDraft, step: 'reason'}
          : createDraft(drafts[initialObligation]),
      }),
    );
    onChangeObligation(obligation);
  }

  return (
    <StepScreen
      step="type"
      footer={
        <Column>
          {blocker && (
            <ErrorNotice tone="warning" error={blocker} gate={gate} />
          )}
          <Button
            label={t('common.continue')}
            isDisabled={blocker !== null || selected.status !== 'eligible'}
            onPress={openDraft}
          />
        </Column>
      }>
      <Column role="radiogroup" aria-label={t('deferralRequest.steps.type')}>
        {options.map(option => (
          <ChoiceCard
            key={option.obligation}
            icon={DEADLINE_ICONS[option.obligation]}
            label={t(`deadlines.${option.obligation}`)}
            detail={formatOptionStatus(option, t)}
            isSelected={option.obligation === obligation}
            isDisabled={option.status !== 'eligible'}
            onPress={() => setObligation(option.obligation)}
          />
        ))}
      </Column>
      {selected.status === 'eligible' ? (
        <Column>
          <CancellationWarning dueDate={selected.dueDate} />
          <Notice
            tone="warning"
            icon="car-off"
            title={t('deferralRequest.noDriving')}
            detail={t('licence.reason.deferred')}
          />
        </Column>
      ) : (
        <Column>
          <OptionStatus option={selected} region={licence.issueRegion} />
        </Column>
      )}
    </StepScreen>
  );
}
