import {createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';
import {
  OBLIGATIONS,
  type Application,
  type DeferralApplication,
  type DeferralReason,
  type Obligation,
  type Page,
} from '@lutong/contract';
import {applicationsApi} from '../api/applications';
import {toFormPhotos, type FormPhoto} from '../types/attachments';

export const DEFERRAL_STEPS = [
  'type',
  'reason',
  'proof',
  'date',
  'review',
] as const;
export type DeferralStep = (typeof DEFERRAL_STEPS)[number];

export interface DeferralDraft {
  /** Also the idempotency key of every attempt to send it. */
  id: string;
  step: DeferralStep;
  reason?: DeferralReason;
  note: string;
  photos: FormPhoto[];
  /** As typed, so possibly not a date. */
  requestedDate: string;
  /** Why the application that this draft corrects was rejected. */
  rejection?: Pick<Application, 'rejectReason' | 'closureCause'>;
}

type DeferralDrafts = Partial<Record<Obligation, DeferralDraft>>;

/** Reason and proof carry over from `source`, a draft for another obligation. */
export function createDraft(source?: DeferralDraft): DeferralDraft {
  return {
    id: nanoid(),
    step: 'reason',
    reason: source?.reason,
    note: source?.note ?? '',
    photos: source?.photos ?? [],
    requestedDate: '',
  };
}

export function createCorrectionDraft(
  rejected: DeferralApplication,
): DeferralDraft {
  return {
    ...createDraft(),
    reason: rejected.reason,
    note: rejected.note ?? '',
    photos: toFormPhotos(rejected.attachments),
    requestedDate: rejected.requestedDate,
    rejection: {
      rejectReason: rejected.rejectReason,
      closureCause: rejected.closureCause,
    },
  };
}

function removeSentDrafts(
  drafts: DeferralDrafts,
  applications: Application[],
): void {
  for (const obligation of OBLIGATIONS) {
    if (applications.some(({draftId}) => draftId === drafts[obligation]?.id)) {
      delete drafts[obligation];
    }
  }
}

/** One draft for each obligation. It ends when the server shows its application. */
export const deferralDraftsSlice = createSlice({
  name: 'deferralDrafts',
  initialState: {} as DeferralDrafts,
  reducers: {
    draftSaved(
      state,
      {payload}: PayloadAction<{obligation: Obligation; draft: DeferralDraft}>,
    ) {
      state[payload.obligation] = payload.draft;
    },
    draftDeleted(state, {payload}: PayloadAction<Obligation>) {
      delete state[payload];
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(
        applicationsApi.submitApplication.matchFulfilled,
        (state, {payload}) => removeSentDrafts(state, [payload]),
      )
      .addMatcher(
        applicationsApi.getApplication.matchFulfilled,
        (state, {payload}) => removeSentDrafts(state, [payload]),
      )
      .addMatcher(
        applicationsApi.listApplications.matchFulfilled,
        (state, {payload}) =>
          removeSentDrafts(
            state,
            payload.pages.flatMap((page: Page<Application>) => page.items),
          ),
      ),
});

export const {draftSaved, draftDeleted} = deferralDraftsSlice.actions;
