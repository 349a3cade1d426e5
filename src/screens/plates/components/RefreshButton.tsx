import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlatePick} from '@lutong/contract';
import {platesApi} from '../../../api/plates';
import {AppText, Button, Column, ErrorNotice} from '../../../components';
import {useActionBlocker, type Gate} from '../../../hooks/useActionBlocker';
import {useSubmission} from '../../../hooks/useSubmission';

/** Not a `SubmitButton`: the screen's footer already explains any blocker. */
export function RefreshButton({pick}: {pick: PlatePick}): ReactNode {
  const {t} = useTranslation();
  const refresh = useSubmission(platesApi.refreshPlateCandidates);
  const gate: Gate = {feature: 'plate_pick', region: pick.region};
  const blocker = useActionBlocker(gate);
  return (
    <Column gap="sm">
      {refresh.error && <ErrorNotice error={refresh.error} gate={gate} />}
      <Button
        variant="secondary"
        icon="refresh"
        label={t('plates.refresh')}
        isBusy={refresh.isSubmitting}
        isDisabled={blocker !== null || pick.refreshesLeft === 0}
        onPress={() => refresh.submit({params: {id: pick.id}, body: {}})}
      />
      <AppText variant="caption" color="muted" isCentered>
        {pick.refreshesLeft > 0
          ? t('plates.refreshesLeft', {count: pick.refreshesLeft})
          : t('refusals.plate_refresh_limit')}
      </AppText>
    </Column>
  );
}
