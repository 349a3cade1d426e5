import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../../api/api';
import {
  Button,
  Column,
  EmptyState,
  Screen,
  useBottomInset,
} from '../../components';
import {useDevice} from '../../context/device';
import {useStoreDispatch} from '../../hooks/useStore';
import type {ScreenProps} from '../../types/navigation';
import {useViolation} from './useViolation';

export function PaymentScreen({
  route,
  navigation,
}: ScreenProps<'Payment'>): ReactNode {
  const {t} = useTranslation();
  const {PaymentView} = useDevice();
  const dispatch = useStoreDispatch();
  const paddingBottom = useBottomInset();
  const [hasLoadError, setHasLoadError] = useState(false);
  const {violationId, page} = route.params;
  // Re-read on foreground too: a wallet app may never open the return address.
  const isPaid = useViolation(violationId).data?.state === 'paid';

  const closeScreen = useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);

  useEffect(() => {
    if (isPaid) {
      closeScreen();
    }
  }, [isPaid, closeScreen]);

  // However the user leaves, only the server knows the result.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        dispatch(api.util.invalidateTags(['Violations']));
      }),
    [navigation, dispatch],
  );

  if (hasLoadError) {
    return (
      <Screen>
        <EmptyState
          icon="cloud-alert-outline"
          title={t('payment.loadFailedTitle')}
          hint={t('payment.loadFailedHint')}>
          <Button label={t('common.goBack')} onPress={closeScreen} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Column isFlexible style={{paddingBottom}}>
      <PaymentView
        pageUrl={page.pageUrl}
        returnUrl={page.returnUrl}
        onReturn={closeScreen}
        onLoadError={() => setHasLoadError(true)}
      />
    </Column>
  );
}
