import {useTranslation} from 'react-i18next';
import {useAskConfirmation} from '../context/dialog';
import {signOut} from '../store/signOut';
import {useStoreDispatch} from './useStore';

export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const askConfirmation = useAskConfirmation();
  return async () => {
    const isConfirmed = await askConfirmation({
      title: t('profile.signOutTitle'),
      message: t('profile.signOutMessage'),
      confirmLabel: t('profile.signOut'),
    });
    if (isConfirmed) {
      dispatch(signOut);
    }
  };
}
