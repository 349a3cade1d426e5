import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SIGN_IN_CODE_LENGTH} from '@lutong/contract';
import {accountApi} from '../../api/account';
import {PageHeading, Screen, SubmitButton} from '../../components';
import {useStoreDispatch} from '../../hooks/useStore';
import {useSubmission} from '../../hooks/useSubmission';
import {formatApiError, formatPhoneNumber} from '../../i18n/format';
import {sessionStarted} from '../../store/session';
import type {ScreenProps} from '../../types/navigation';
import {CodeBoxes} from './components/CodeBoxes';
import {
  DormantAccountForm,
  type DormantAccountAnswer,
} from './components/DormantAccountForm';
import {ResendButton} from './components/ResendButton';

export function CodeScreen({route}: ScreenProps<'Code'>): ReactNode {
  const {phone, resendAt} = route.params;
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const verification = useSubmission(accountApi.verifyCode);
  const [code, setCode] = useState('');
  const [isDormant, setIsDormant] = useState(false);
  const codeError = verification.error?.code.startsWith('code_')
    ? verification.error
    : undefined;
  const submission = {
    ...verification,
    error: codeError ? undefined : verification.error,
  };

  async function verifyCode(
    digits: string,
    answer?: DormantAccountAnswer,
  ): Promise<void> {
    const {data, error} = await verification.submit({
      body: {phone, code: digits, ...answer},
    });
    if (data) {
      dispatch(sessionStarted({...data, phone}));
    } else if (error.code === 'id_number_required') {
      verification.clearError();
      setIsDormant(true);
    }
  }

  function changeCode(digits: string): void {
    setCode(digits);
    verification.clearError();
    if (
      digits.length === SIGN_IN_CODE_LENGTH &&
      digits !== code &&
      !isDormant
    ) {
      verifyCode(digits);
    }
  }

  return (
    <Screen>
      <PageHeading
        title={t('signIn.codeTitle')}
        hint={t('signIn.codeSentTo', {phone: formatPhoneNumber(phone)})}
      />
      <CodeBoxes
        code={code}
        error={codeError && formatApiError(codeError)}
        onChange={changeCode}
      />
      {isDormant ? (
        <DormantAccountForm
          submission={submission}
          onAnswer={answer => verifyCode(code, answer)}
        />
      ) : (
        <SubmitButton
          label={t('signIn.submit')}
          submission={submission}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => verifyCode(code)}
        />
      )}
      <ResendButton
        phone={phone}
        initialResendAt={resendAt}
        onResent={() => changeCode('')}
      />
    </Screen>
  );
}
