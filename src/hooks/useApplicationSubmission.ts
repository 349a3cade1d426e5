import {useEffect, useRef, useState} from 'react';
import type {Application, ApplicationRequest} from '@lutong/contract';
import {createApiError} from '../api/apiError';
import {applicationsApi} from '../api/applications';
import type {Attachments} from './useAttachments';
import {useSubmission, type SubmissionStatus} from './useSubmission';

const UPLOAD_ERROR = createApiError('attachment_missing');

export interface ApplicationSubmission extends SubmissionStatus {
  /** Set once the server has accepted the request. */
  application: Application | undefined;
  submit(
    buildRequest: (attachmentIds: string[]) => ApplicationRequest,
    idempotencyKey?: string,
  ): Promise<void>;
}

/** Finishes the uploads of `attachments`, then sends the application. */
export function useApplicationSubmission(
  attachments: Attachments,
): ApplicationSubmission {
  const submission = useSubmission(applicationsApi.submitApplication);
  const [uploadState, setUploadState] = useState<'idle' | 'running' | 'failed'>(
    'idle',
  );
  const [application, setApplication] = useState<Application>();
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  const hasUploadFailed =
    uploadState === 'failed' &&
    attachments.photos.some(photo => !photo.attachmentId);

  return {
    application,
    isSubmitting: uploadState === 'running' || submission.isSubmitting,
    error: hasUploadFailed ? UPLOAD_ERROR : submission.error,
    async submit(buildRequest, idempotencyKey) {
      submission.clearError();
      setUploadState('running');
      const attachmentIds = await attachments.uploadAll();
      setUploadState(attachmentIds ? 'idle' : 'failed');
      // Nothing is sent after the user has left the form.
      if (!attachmentIds || !isMounted.current) {
        return;
      }
      const {data, error} = await submission.submit({
        body: buildRequest(attachmentIds),
        ...(idempotencyKey && {idempotencyKey}),
      });
      setApplication(data);
      if (error) {
        attachments.clearMissingUploads(error);
      }
    },
  };
}
