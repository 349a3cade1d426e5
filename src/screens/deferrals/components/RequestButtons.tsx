import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Column, Row} from '../../../components';
import {useAskConfirmation} from '../../../context/dialog';
import {useStoreDispatch, useStoreSelector} from '../../../hooks/useStore';
import {draftDeleted} from '../../../store/deferralDrafts';
import type {DeferralOption} from '../deferralOptions';

interface RequestButtonsProps {
  option: DeferralOption;
  isDisabled?: boolean;
}

/** Starts a request, or resumes or deletes its draft. */
export function RequestButtons({
  option: {obligation, status},
  isDisabled,
}: RequestButtonsProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const askConfirmation = useAskConfirmation();
  const hasDraft = useStoreSelector(
    state => obligation in state.deferralDrafts,
  );

  async function deleteDraft(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('deferrals.deleteDraftTitle'),
      message: t('deferrals.deleteDraftMessage'),
      confirmLabel: t('deferrals.deleteDraft'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(draftDeleted(obligation));
    }
  }

  if (status !== 'eligible' && !hasDraft) {
    return null;
  }
  return (
    <Column gap="xs">
      {status === 'eligible' && (
        <Button
          label={
            hasDraft
              ? t('deferrals.resumeDraft')
              : t(`deferrals.start.${obligation}`)
          }
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('DeferralRequest', {obligation})}
        />
      )}
      {hasDraft && (
        <Row isSpread gap="xs">
          <AppText variant="caption" color="warning">
            {t('deferrals.draftNotSent')}
          </AppText>
          <Button
            variant="link"
            label={t('deferrals.deleteDraft')}
            onPress={deleteDraft}
          />
        </Row>
      )}
    </Column>
  );
}
