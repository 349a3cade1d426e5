import type {ReactNode} from 'react';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {registrationSchema} from '@lutong/contract';
import {
  Button,
  Column,
  FormTextField,
  Notice,
  SubmitButton,
} from '../../../components';
import {useAskConfirmation} from '../../../context/dialog';
import type {SubmissionStatus} from '../../../hooks/useSubmission';

const formSchema = registrationSchema.pick({idNumber: true});

export type DormantAccountAnswer = {idNumber: string} | {notMyAccount: true};

interface DormantAccountFormProps {
  submission: SubmissionStatus;
  onAnswer(answer: DormantAccountAnswer): void;
}

export function DormantAccountForm({
  submission,
  onAnswer,
}: DormantAccountFormProps): ReactNode {
  const {t} = useTranslation();
  const askConfirmation = useAskConfirmation();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: {idNumber: ''},
  });

  async function disownAccount(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('signIn.notMyAccount'),
      message: t('signIn.notMyAccountMessage'),
      confirmLabel: t('signIn.notMyAccountConfirm'),
    });
    if (isConfirmed) {
      onAnswer({notMyAccount: true});
    }
  }

  return (
    <Column gap="lg">
      <Notice
        tone="warning"
        title={t('signIn.dormantTitle')}
        detail={t('refusals.id_number_required')}
      />
      <FormTextField
        control={control}
        name="idNumber"
        label={t('register.idNumber')}
        autoCapitalize="characters"
      />
      <SubmitButton
        label={t('signIn.submit')}
        submission={submission}
        onPress={handleSubmit(onAnswer)}
      />
      <Button
        variant="secondary"
        label={t('signIn.notMyAccount')}
        onPress={disownAccount}
      />
    </Column>
  );
}
