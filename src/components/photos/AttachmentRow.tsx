import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {photosApi} from '../../api/photos';
import type {UploadStatus} from '../../hooks/useAttachments';
import {formatApiError} from '../../i18n/format';
import {SPACE} from '../../theme/metrics';
import type {FormPhoto} from '../../types/attachments';
import {AppText} from '../basic/AppText';
import {IconDisc} from '../basic/Icon';
import {IconButton} from '../basic/IconButton';
import {Column, Row} from '../basic/Layout';
import {FieldError} from '../form/FieldFrame';
import {PhotoThumbnail} from './PhotoThumbnail';
import {RemotePhoto} from './RemotePhoto';
import {UploadProgress} from './UploadProgress';

const PREVIEW_SIZE = 64;

interface PhotoProps {
  photo: FormPhoto & UploadStatus;
  name: string;
}

function AttachmentPreview({photo, name}: PhotoProps): ReactNode {
  if (photo.file) {
    return (
      <PhotoThumbnail title={name} uri={photo.file.uri} size={PREVIEW_SIZE} />
    );
  }
  return photo.attachmentId ? (
    <RemotePhoto
      endpoint={photosApi.getAttachment}
      id={photo.attachmentId}
      title={name}
      size={PREVIEW_SIZE}
    />
  ) : (
    <IconDisc name="image-off-outline" tone="danger" size={PREVIEW_SIZE} />
  );
}

function AttachmentStatus({photo, name}: PhotoProps): ReactNode {
  const {t} = useTranslation();
  if (photo.attachmentId) {
    return (
      <AppText variant="caption" color="success">
        {t('attachments.uploaded')}
      </AppText>
    );
  }
  if (!photo.file) {
    return <FieldError message={t('attachments.missing', {name})} />;
  }
  if (photo.progress !== undefined) {
    return <UploadProgress fraction={photo.progress} />;
  }
  return photo.error && photo.error.code !== 'offline' ? (
    <FieldError message={formatApiError(photo.error)} />
  ) : (
    <AppText variant="caption" color="warning">
      {t('attachments.notUploaded')}
    </AppText>
  );
}

interface AttachmentRowProps extends PhotoProps {
  isLocked: boolean;
  onRetry(): void;
  onRetake(): void;
  onRemove(): void;
}

export function AttachmentRow({
  photo,
  name,
  isLocked,
  onRetry,
  onRetake,
  onRemove,
}: AttachmentRowProps): ReactNode {
  const {t} = useTranslation();
  const needsAction =
    !isLocked && !photo.attachmentId && photo.progress === undefined;
  return (
    <Row style={styles.row}>
      <AttachmentPreview photo={photo} name={name} />
      <Column gap="xs" isFlexible>
        <AppText variant="label">{name}</AppText>
        <AttachmentStatus photo={photo} name={name} />
      </Column>
      <Row gap="xs">
        {needsAction &&
          (photo.file ? (
            <IconButton
              icon="cloud-upload-outline"
              label={t('attachments.retry', {name})}
              onPress={onRetry}
            />
          ) : (
            <IconButton
              icon="camera-retake-outline"
              label={t('attachments.retake', {name})}
              onPress={onRetake}
            />
          ))}
        <IconButton
          icon="trash-can-outline"
          label={t('attachments.remove', {name})}
          isDisabled={isLocked}
          onPress={onRemove}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: SPACE.md}});
