import type {ApplicationState} from '@lutong/contract';
import type {IconName} from '../../components';
import type {Tone} from '../../theme/colors';

export const STATE_STYLES: Record<
  ApplicationState,
  {tone: Tone; icon: IconName}
> = {
  submitted: {tone: 'accent', icon: 'send-outline'},
  under_review: {tone: 'warning', icon: 'file-search-outline'},
  approved: {tone: 'success', icon: 'check'},
  completed: {tone: 'success', icon: 'check-all'},
  rejected: {tone: 'danger', icon: 'close'},
  withdrawn: {tone: 'muted', icon: 'undo-variant'},
};
