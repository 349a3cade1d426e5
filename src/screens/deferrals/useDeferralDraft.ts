import {useCallback, useEffect} from 'react';
import type {FieldValues, UseFormSubscribe} from 'react-hook-form';
import type {Obligation} from '@lutong/contract';
import {useAttachments, type Attachments} from '../../hooks/useAttachments';
import {useStoreDispatch, useStoreSelector} from '../../hooks/useStore';
import {draftSaved, type DeferralDraft} from '../../store/deferralDrafts';
import type {FormPhoto, UpdatePhotos} from '../../types/attachments';

const NO_PHOTOS: FormPhoto[] = [];

type DraftChanges = Partial<DeferralDraft>;

/** What each step of the request receives. */
export interface DraftEditor {
  draft: DeferralDraft;
  attachments: Attachments;
  updateDraft(changes: DraftChanges): void;
}

export function useDeferralDraft(
  obligation: Obligation,
): Omit<DraftEditor, 'draft'> & {draft: DeferralDraft | undefined} {
  const dispatch = useStoreDispatch();
  const draft = useStoreSelector(state => state.deferralDrafts[obligation]);

  // Reads the store, because an upload may finish after further edits or a deletion.
  const applyChanges = useCallback(
    (getChanges: (current: DeferralDraft) => DraftChanges) =>
      dispatch((_dispatch, getState) => {
        const current = getState().deferralDrafts[obligation];
        if (current) {
          dispatch(
            draftSaved({
              obligation,
              draft: {...current, ...getChanges(current)},
            }),
          );
        }
      }),
    [dispatch, obligation],
  );
  const updateDraft = useCallback(
    (changes: DraftChanges) => applyChanges(() => changes),
    [applyChanges],
  );
  const updatePhotos = useCallback<UpdatePhotos>(
    update => applyChanges(({photos}) => ({photos: update(photos)})),
    [applyChanges],
  );

  return {
    draft,
    updateDraft,
    attachments: useAttachments(draft?.photos ?? NO_PHOTOS, updatePhotos),
  };
}

/** Copies every change of a step's form into the draft, valid or not. */
export function useDraftAutosave<Values extends FieldValues & DraftChanges>(
  subscribe: UseFormSubscribe<Values>,
  updateDraft: DraftEditor['updateDraft'],
): void {
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => updateDraft(values),
      }),
    [subscribe, updateDraft],
  );
}
