import {trigger} from 'react-native-haptic-feedback';
import type {HapticFeedbackTypes} from 'react-native-haptic-feedback';
import type {HapticKind} from '../types/device';

const FEEDBACK_TYPES: Record<HapticKind, keyof typeof HapticFeedbackTypes> = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
  selection: 'selection',
};

export function triggerHaptic(kind: HapticKind): void {
  trigger(FEEDBACK_TYPES[kind]);
}
