import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {findPaymentRefusal, type ViolationDetail} from '@lutong/contract';
import {ResourceScreen, SubmitButton} from '../../components';
import type {ScreenProps} from '../../types/navigation';
import {EvidencePhotos} from './components/EvidencePhotos';
import {PaymentAction} from './components/PaymentAction';
import {ViolationFacts} from './components/ViolationFacts';
import {ViolationHero} from './components/ViolationHero';
import {getHandlingGate} from './handlingGate';
import {useViolation} from './useViolation';

export function ViolationDetailScreen({
  route,
  navigation,
}: ScreenProps<'ViolationDetail'>): ReactNode {
  const {t} = useTranslation();
  const resource = useViolation(route.params.violationId);

  function renderAction(violation: ViolationDetail): ReactNode {
    if (violation.state === 'unhandled') {
      return (
        <SubmitButton
          label={t('violations.handle')}
          gate={getHandlingGate(violation)}
          onPress={() => navigation.navigate('HandleViolation', route.params)}
        />
      );
    }
    return (
      findPaymentRefusal(violation) !== 'nothing_to_pay' && (
        <PaymentAction violation={violation} refresh={resource.refresh} />
      )
    );
  }

  return (
    <ResourceScreen resource={resource} renderFooter={renderAction}>
      {violation => (
        <>
          <ViolationHero violation={violation} />
          <ViolationFacts violation={violation} />
          <EvidencePhotos violation={violation} />
        </>
      )}
    </ResourceScreen>
  );
}
