import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {platesApi} from '../../api/plates';
import {
  Button,
  FindOfficeButton,
  Notice,
  ResourceScreen,
} from '../../components';
import {useResource} from '../../hooks/useResource';
import type {ScreenProps} from '../../types/navigation';
import {CandidateChoices} from './components/CandidateChoices';
import {HoldCard} from './components/HoldCard';
import {HoldPlateButton} from './components/HoldPlateButton';
import {PatternSearch} from './components/PatternSearch';
import {RefreshButton} from './components/RefreshButton';

export function PlateCandidatesScreen({
  navigation,
  route,
}: ScreenProps<'PlateCandidates'>): ReactNode {
  const {t} = useTranslation();
  const resource = useResource(platesApi.getPlatePick, {
    params: {id: route.params.pickId},
  });
  const [candidateId, setCandidateId] = useState<string>();

  return (
    <ResourceScreen
      resource={resource}
      renderFooter={pick =>
        pick.hold ? (
          <Button label={t('plates.done')} onPress={navigation.popToTop} />
        ) : (
          <HoldPlateButton pick={pick} candidateId={candidateId} />
        )
      }>
      {pick =>
        pick.hold ? (
          <>
            <HoldCard hold={pick.hold} />
            <Notice
              tone="success"
              title={t('plates.heldTitle')}
              detail={t('plates.heldHint')}>
              <FindOfficeButton business="vehicles" region={pick.region} />
            </Notice>
          </>
        ) : (
          <>
            <CandidateChoices
              pick={pick}
              value={candidateId}
              onChange={setCandidateId}
            />
            <RefreshButton pick={pick} />
            <PatternSearch pick={pick} />
          </>
        )
      }
    </ResourceScreen>
  );
}
