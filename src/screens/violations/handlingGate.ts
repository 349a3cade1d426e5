import type {Violation} from '@lutong/contract';
import type {Gate} from '../../hooks/useActionBlocker';

export function getHandlingGate({region}: Violation): Gate {
  return {needsVerification: true, feature: 'violations', region};
}
