import {useEffect, useRef, useState} from 'react';
import {nanoid} from '@reduxjs/toolkit';
import {toApiError, type ApiError} from '../api/apiError';
import {photosApi} from '../api/photos';
import {useDevice} from '../context/device';
import type {FormPhoto, UpdatePhotos} from '../types/attachments';
import type {LocalPhoto} from '../types/device';
import {useStoreDispatch} from './useStore';

export interface UploadStatus {
  /** From 0 to 1 while the upload waits or runs. */
  progress?: number;
  error?: ApiError;
}

export interface Attachments {
  photos: (FormPhoto & UploadStatus)[];
  /** Starts the uploads. With `replacedKey`, the files take that photo's position. */
  addFiles(files: LocalPhoto[], replacedKey?: string): void;
  removePhoto(key: string): void;
  uploadPhoto(photo: FormPhoto): Promise<string | null>;
  /** Resolves with every attachment id, or with null when a photo has none. */
  uploadAll(): Promise<string[] | null>;
  /** After a refused submission, clears the ids of uploads that the server has deleted. */
  clearMissingUploads(error: ApiError): void;
}

function patchPhoto(
  key: string,
  changes: Partial<FormPhoto>,
): (photos: FormPhoto[]) => FormPhoto[] {
  return photos =>
    photos.map(photo => (photo.key === key ? {...photo, ...changes} : photo));
}

/** Uploads a form's photos one at a time, so that a slow connection finishes some. */
export function useAttachments(
  photos: FormPhoto[],
  updatePhotos: UpdatePhotos,
): Attachments {
  const device = useDevice();
  const dispatch = useStoreDispatch();
  const [statuses, setStatuses] = useState<Record<string, UploadStatus>>({});
  const queuedUploads = useRef(
    new Map<string, Promise<string | null>>(),
  ).current;

  // A queued upload must not outlive the form, and so the session.
  useEffect(() => () => queuedUploads.clear(), [queuedUploads]);

  // The system may purge temporary files while the app is closed.
  useEffect(() => {
    photos.forEach(async ({key, file}) => {
      if (file && !(await device.photos.isPhotoAvailable(file))) {
        updatePhotos(patchPhoto(key, {file: null}));
      }
    });
  }, [photos, updatePhotos, device]);

  function setStatus(key: string, status: UploadStatus): void {
    setStatuses(current => ({...current, [key]: status}));
  }

  async function sendFile(
    key: string,
    file: LocalPhoto,
  ): Promise<string | null> {
    const {data, error} = await dispatch(
      photosApi.uploadAttachment.initiate(
        {photo: file, onProgress: progress => setStatus(key, {progress})},
        {track: false},
      ),
    );
    const attachmentId = data?.id ?? null;
    queuedUploads.delete(key);
    updatePhotos(patchPhoto(key, {attachmentId}));
    setStatus(key, {error: toApiError(error)});
    return attachmentId;
  }

  async function uploadPhoto({
    key,
    file,
    attachmentId,
  }: FormPhoto): Promise<string | null> {
    if (file && !attachmentId && !queuedUploads.has(key)) {
      setStatus(key, {progress: 0});
      queuedUploads.set(
        key,
        Promise.all(Array.from(queuedUploads.values())).then(() =>
          queuedUploads.has(key) ? sendFile(key, file) : null,
        ),
      );
    }
    return queuedUploads.get(key) ?? attachmentId;
  }

  return {
    photos: photos.map(photo => ({...photo, ...statuses[photo.key]})),
    uploadPhoto,
    addFiles(files, replacedKey) {
      const added = files.map(file => ({
        key: nanoid(),
        file,
        attachmentId: null,
      }));
      updatePhotos(current =>
        replacedKey
          ? current.flatMap(photo =>
              photo.key === replacedKey ? added : [photo],
            )
          : [...current, ...added],
      );
      added.forEach(uploadPhoto);
    },
    removePhoto(key) {
      queuedUploads.delete(key);
      updatePhotos(current => current.filter(photo => photo.key !== key));
    },
    async uploadAll() {
      const ids = await Promise.all(photos.map(uploadPhoto));
      return ids.every(id => id !== null) ? ids : null;
    },
    clearMissingUploads({details}) {
      const missingIds = details?.attachmentIds?.split(',') ?? [];
      photos
        .filter(
          ({attachmentId}) => attachmentId && missingIds.includes(attachmentId),
        )
        .forEach(({key}) =>
          updatePhotos(patchPhoto(key, {attachmentId: null})),
        );
    },
  };
}
