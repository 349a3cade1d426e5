import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {accountApi} from '../../api/account';
import {sessionEnded} from '../../api/actions';
import {homeApi} from '../../api/home';
import {Notice, ResourceScreen, SubmitButton} from '../../components';
import {useAskConfirmation} from '../../context/dialog';
import {useShowToast} from '../../context/toast';
import {useResource} from '../../hooks/useResource';
import {useStoreDispatch} from '../../hooks/useStore';
import {useSubmission} from '../../hooks/useSubmission';
import {OpenBusinessList} from './components/OpenBusinessList';

export function DeleteAccountScreen(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const askConfirmation = useAskConfirmation();
  const showToast = useShowToast();
  const resource = useResource(homeApi.getHome, {});
  const deletion = useSubmission(accountApi.deleteAccount);

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await deletion.submit({})).data) {
      dispatch(sessionEnded('signed_out'));
      showToast(t('deletion.done'));
    }
  }

  return (
    <ResourceScreen
      resource={resource}
      renderFooter={() => (
        <SubmitButton
          variant="danger"
          label={t('deletion.submit')}
          submission={deletion}
          onPress={deleteAccount}
        />
      )}>
      {home => (
        <>
          <Notice
            tone="danger"
            title={t('deletion.erasedTitle')}
            detail={t('deletion.erased')}
          />
          <Notice
            tone="accent"
            title={t('deletion.keptTitle')}
            detail={t('deletion.kept')}
          />
          <OpenBusinessList home={home} />
        </>
      )}
    </ResourceScreen>
  );
}
