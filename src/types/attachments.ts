import type {LocalPhoto} from './device';

/** A photo in a form. With neither a file nor an upload, it must be taken again. */
export interface FormPhoto {
  key: string;
  file: LocalPhoto | null;
  attachmentId: string | null;
}

export type UpdatePhotos = (
  update: (photos: FormPhoto[]) => FormPhoto[],
) => void;

/** Starts a form from photos that the server already holds. */
export function toFormPhotos(attachmentIds: string[]): FormPhoto[] {
  return attachmentIds.map(id => ({key: id, file: null, attachmentId: id}));
}
