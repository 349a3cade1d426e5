import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_ATTACHMENT_COUNT} from '@lutong/contract';
import type {Attachments} from '../../hooks/useAttachments';
import {AppText} from '../basic/AppText';
import {Button} from '../basic/Button';
import {Column} from '../basic/Layout';
import {ListGroup} from '../basic/ListGroup';
import {FieldError} from '../form/FieldFrame';
import {AttachmentRow} from './AttachmentRow';
import {PhotoSourceSheet} from './PhotoSourceSheet';
import {PhotoWell} from './PhotoWell';

interface AttachmentFieldProps {
  attachments: Attachments;
  /** Shows an error for as long as there is no photo. */
  reportsEmpty: boolean;
  /** Prevents changes while the form is being sent. */
  isLocked?: boolean;
}

/** The photos of an application, each with its own progress, retry and removal. */
export function AttachmentField({
  attachments,
  reportsEmpty,
  isLocked = false,
}: AttachmentFieldProps): ReactNode {
  const {t} = useTranslation();
  const [picker, setPicker] = useState<{replacedKey?: string}>();
  const {photos} = attachments;
  const freeCount = MAX_ATTACHMENT_COUNT - photos.length;

  return (
    <Column gap="sm">
      {photos.length === 0 ? (
        <PhotoWell onPress={() => setPicker({})} />
      ) : (
        <ListGroup>
          {photos.map((photo, index) => (
            <AttachmentRow
              key={photo.key}
              photo={photo}
              name={t('attachments.name', {number: index + 1})}
              isLocked={isLocked}
              onRetry={() => attachments.uploadPhoto(photo)}
              onRetake={() => setPicker({replacedKey: photo.key})}
              onRemove={() => attachments.removePhoto(photo.key)}
            />
          ))}
          {freeCount > 0 && (
            <Button
              variant="link"
              icon="camera-plus-outline"
              label={t('attachments.addAnother')}
              isDisabled={isLocked}
              onPress={() => setPicker({})}
            />
          )}
        </ListGroup>
      )}
      {reportsEmpty && photos.length === 0 ? (
        <FieldError message={t('inputErrors.photo_required')} />
      ) : (
        <AppText variant="caption" color="muted">
          {t('attachments.count', {
            added: photos.length,
            max: MAX_ATTACHMENT_COUNT,
          })}
        </AppText>
      )}
      {picker && (
        <PhotoSourceSheet
          maxCount={picker.replacedKey ? 1 : freeCount}
          cameraFacing="back"
          onPicked={files => attachments.addFiles(files, picker.replacedKey)}
          onClose={() => setPicker(undefined)}
        />
      )}
    </Column>
  );
}
