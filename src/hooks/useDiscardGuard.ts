import {useRef} from 'react';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAskConfirmation} from '../context/dialog';

/** Asks before leaving a form with unsent input. Call `allowLeaving` once it is sent. */
export function useDiscardGuard(hasInput: boolean): {allowLeaving(): void} {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useAskConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasInput, async ({data}) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await askConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
