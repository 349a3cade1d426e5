import {useState, type ReactNode} from 'react';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  isPhotoRequired,
  type Home,
  type ReplacementApplication,
} from '@lutong/contract';
import {
  ApplicationReceipt,
  AppText,
  AttachmentField,
  ExistingApplicationLink,
  FieldError,
  FieldFrame,
  Notice,
  Screen,
  SubmitButton,
} from '../../../components';
import {useApplicationSubmission} from '../../../hooks/useApplicationSubmission';
import {useAttachments} from '../../../hooks/useAttachments';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {formatRejectReason} from '../../../i18n/format';
import {toFormPhotos} from '../../../types/attachments';
import {
  getInitialValues,
  listTargets,
  replacementFormSchema,
  type ReplacementValues,
} from '../replacementForm';
import {HandoverFields} from './HandoverFields';
import {ItemFields} from './ItemFields';
import {ReasonField} from './ReasonField';

interface ReplacementRequestFormProps {
  home: Home;
  /** The application that this one corrects. */
  rejected: ReplacementApplication | undefined;
}

export function ReplacementRequestForm({
  home,
  rejected,
}: ReplacementRequestFormProps): ReactNode {
  const {t} = useTranslation();
  const form = useForm<ReplacementValues>({
    resolver: zodResolver(replacementFormSchema),
    mode: 'onTouched',
    defaultValues: getInitialValues(rejected),
  });
  const [kind, targetId] = useWatch({
    control: form.control,
    name: ['kind', 'targetId'],
  });
  const [photos, setPhotos] = useState(
    toFormPhotos(rejected?.attachments ?? []),
  );
  const attachments = useAttachments(photos, setPhotos);
  const submission = useApplicationSubmission(attachments);
  const {isDirty, isSubmitted, errors} = form.formState;
  useDiscardGuard(
    !submission.application && (isDirty || photos.some(photo => photo.file)),
  );

  const region =
    kind && listTargets(home, kind).find(({id}) => id === targetId)?.region;
  const needsPhoto = isPhotoRequired(kind);
  const lacksPhoto = needsPhoto && photos.length === 0;
  const sendRequest = form.handleSubmit(async values => {
    if (!lacksPhoto) {
      await submission.submit(ids => ({...values, attachments: ids}));
    }
  });

  if (submission.application) {
    return <ApplicationReceipt application={submission.application} />;
  }
  return (
    <Screen
      footer={
        <>
          {isSubmitted && (lacksPhoto || Object.keys(errors).length > 0) && (
            <FieldError message={t('replacement.incomplete')} />
          )}
          <SubmitButton
            label={t('applications.submit')}
            gate={{needsVerification: true, feature: 'replacements', region}}
            submission={submission}
            onPress={sendRequest}
          />
          <ExistingApplicationLink error={submission.error} />
        </>
      }>
      {rejected && (
        <Notice
          tone="warning"
          title={t('applications.earlierRejection')}
          detail={formatRejectReason(rejected)}
        />
      )}
      <ItemFields form={form} home={home} />
      <ReasonField form={form} />
      <HandoverFields form={form} region={region} />
      <FieldFrame
        label={t(
          needsPhoto
            ? 'replacement.requiredPhoto'
            : 'replacement.optionalPhoto',
        )}>
        {kind && (
          <AppText variant="caption" color="muted">
            {t(`replacement.photoHint.${kind}`)}
          </AppText>
        )}
        <AttachmentField
          attachments={attachments}
          reportsEmpty={isSubmitted && needsPhoto}
          isLocked={submission.isSubmitting}
        />
      </FieldFrame>
    </Screen>
  );
}
