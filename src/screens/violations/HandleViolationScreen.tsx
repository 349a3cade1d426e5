import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {findHandlingRefusal} from '@lutong/contract';
import {licenceApi} from '../../api/licence';
import {
  Button,
  EmptyState,
  ResourcePlaceholder,
  ResourceScreen,
  Screen,
} from '../../components';
import {useResource} from '../../hooks/useResource';
import {useToday} from '../../hooks/useServerTime';
import type {ScreenProps} from '../../types/navigation';
import {ConfirmHandlingButton} from './components/ConfirmHandlingButton';
import {DriverConfirmation} from './components/DriverConfirmation';
import {PointsChange} from './components/PointsChange';
import {ViolationSummary} from './components/ViolationSummary';
import {useViolation} from './useViolation';

export function HandleViolationScreen({
  route,
  navigation,
}: ScreenProps<'HandleViolation'>): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const violationResource = useViolation(route.params.violationId);
  const licenceResource = useResource(licenceApi.getLicence, {});
  const [isDriverConfirmed, setIsDriverConfirmed] = useState(false);
  const violation = violationResource.data;

  if (!violation) {
    return (
      <Screen>
        <ResourcePlaceholder resource={violationResource} />
      </Screen>
    );
  }
  const refusal = findHandlingRefusal(
    violation,
    licenceResource.data ?? null,
    today,
  );

  // Also reached when the answer to a successful request was lost.
  if (refusal === 'violation_already_handled') {
    return (
      <Screen>
        <EmptyState
          icon="check"
          title={t(`refusals.${refusal}`)}
          hint={t('violations.alreadyHandledHint')}>
          <Button label={t('common.goBack')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <ResourceScreen
      resource={licenceResource}
      renderFooter={licence =>
        licence && (
          <ConfirmHandlingButton
            violation={violation}
            licence={licence}
            refusal={refusal}
            isDriverConfirmed={isDriverConfirmed}
            onHandled={() => navigation.isFocused() && navigation.goBack()}
          />
        )
      }>
      {licence =>
        licence ? (
          <>
            <ViolationSummary violation={violation} />
            {refusal === null && (
              <DriverConfirmation
                licence={licence}
                isConfirmed={isDriverConfirmed}
                onChange={setIsDriverConfirmed}
              />
            )}
            <PointsChange
              pointsUsed={licence.pointsUsed}
              addedPoints={violation.points}
            />
          </>
        ) : (
          <EmptyState
            icon="card-account-details-outline"
            title={t('refusals.driver_licence_required')}
            hint={t('violations.licenceHint')}>
            <Button
              label={t('licence.link')}
              onPress={() => navigation.navigate('Licence')}
            />
          </EmptyState>
        )
      }
    </ResourceScreen>
  );
}
