import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PLATE_CANDIDATE_COUNT, type PlatePick} from '@lutong/contract';
import {
  ChoiceCard,
  Column,
  Notice,
  PageHeading,
  PlateBadge,
} from '../../../components';

interface CandidateChoicesProps {
  pick: PlatePick;
  value: string | undefined;
  onChange(candidateId: string): void;
}

export function CandidateChoices({
  pick,
  value,
  onChange,
}: CandidateChoicesProps): ReactNode {
  const {t} = useTranslation();
  if (pick.candidates.length === 0) {
    return (
      <Notice
        tone="warning"
        title={t('plates.noCandidatesTitle')}
        detail={t('plates.noCandidatesHint')}
      />
    );
  }
  return (
    <Column gap="lg">
      <PageHeading
        title={t('plates.chooseTitle')}
        hint={`${pick.model} · ${pick.vin}`}
      />
      <Column gap="sm" role="radiogroup" aria-label={t('plates.chooseTitle')}>
        {pick.candidates.map(({id, number, plateType}) => (
          <ChoiceCard
            key={id}
            label={<PlateBadge plate={{plateNumber: number, plateType}} />}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </Column>
      {pick.candidates.length < PLATE_CANDIDATE_COUNT && (
        <Notice
          tone="muted"
          title={t('plates.fewCandidates', {count: pick.candidates.length})}
        />
      )}
    </Column>
  );
}
