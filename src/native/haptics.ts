import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';
import type {HapticKind} from '../types/device';

const FEEDBACK_TYPES: Record<HapticKind, HapticFeedbackTypes> = {
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
  error: HapticFeedbackTypes.notificationError,
  selection: HapticFeedbackTypes.selection,
};

export function triggerHaptic(kind: HapticKind): void {
  trigger(FEEDBACK_TYPES[kind]);
}
