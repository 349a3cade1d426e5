import {useState, type ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {accountApi} from '../../../api/account';
import {
  Button,
  Column,
  FieldError,
  Notice,
  PhotoSourceSheet,
  PhotoThumbnail,
  PhotoWell,
  Screen,
  StepHeading,
  SubmitButton,
  UploadProgress,
} from '../../../components';
import {useShowToast} from '../../../context/toast';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useCurrentUser} from '../../../hooks/useStore';
import {useSubmission} from '../../../hooks/useSubmission';
import type {LocalPhoto} from '../../../types/device';

export function FacePhotoStep({
  onEditDetails,
}: {
  onEditDetails(): void;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const isReplacingPhoto = useCurrentUser()?.hasFacePhoto;
  const upload = useSubmission(accountApi.uploadFacePhoto);
  const [photo, setPhoto] = useState<LocalPhoto>();
  const [progress, setProgress] = useState(0);
  const [hasPressedSubmit, setHasPressedSubmit] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {allowLeaving} = useDiscardGuard(photo !== undefined);

  async function submitPhoto(): Promise<void> {
    setHasPressedSubmit(true);
    setProgress(0);
    if (
      !photo ||
      (await upload.submit({photo, onProgress: setProgress})).error
    ) {
      return;
    }
    showToast(t('register.submitted'));
    allowLeaving();
    // A first photo ends the registering phase, which opens Home by itself.
    if (isReplacingPhoto && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      footer={
        <SubmitButton
          label={t('register.submit')}
          submission={upload}
          onPress={submitPhoto}
        />
      }>
      <StepHeading
        stepNumber={2}
        stepCount={2}
        title={t('register.photoTitle')}
        hint={t('register.photoHint')}
      />
      {photo ? (
        <Column>
          <PhotoThumbnail
            title={t('register.photoTitle')}
            uri={photo.uri}
            size={200}
          />
          {upload.isSubmitting ? (
            <UploadProgress fraction={progress} />
          ) : (
            <Button
              variant="link"
              icon="camera-retake-outline"
              label={t('photos.retake')}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
        </Column>
      ) : (
        <Column gap="sm">
          <PhotoWell onPress={() => setIsSheetOpen(true)} />
          {hasPressedSubmit && (
            <FieldError message={t('register.photoRequired')} />
          )}
        </Column>
      )}
      <Notice
        tone="accent"
        icon="lightbulb-outline"
        title={t('register.photoTipsTitle')}
        detail={t('register.photoTips')}
      />
      <Button
        variant="link"
        label={t('register.editDetails')}
        isDisabled={upload.isSubmitting}
        onPress={onEditDetails}
      />
      {isSheetOpen && (
        <PhotoSourceSheet
          maxCount={1}
          cameraFacing="front"
          onPicked={([picked]) => setPhoto(picked)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
