import type {
  Application,
  ApplicationState,
  ClosureCause,
  DeferralKind,
  IsoDate,
  Licence,
  ReplacementKind,
  Vehicle,
} from '@lutong/contract';

type LicenceSnapshot = Pick<
  Licence,
  | 'fileNumber'
  | 'class'
  | 'status'
  | 'validUntil'
  | 'reviewDue'
  | 'medicalDue'
  | 'pointsUsed'
>;
type VehicleSnapshot = Pick<
  Vehicle,
  | 'plateNumber'
  | 'plateType'
  | 'vinTail6'
  | 'model'
  | 'status'
  | 'inspectionDue'
>;

/** What a reviewer sees of a licence or vehicle. `name` is its holder's. */
export type RecordSnapshot = {name: string} & (
  LicenceSnapshot | VehicleSnapshot
);

interface BaseApplicationRow {
  id: string;
  sequence: string;
  person_id: string;
  draft_id: string | null;
  target_id: string;
  record_at_submission: RecordSnapshot;
  region: string;
  reason: Application['reason'];
  note: string | null;
  attachment_ids: string[];
  delivery_address: string | null;
  pickup_office_id: string | null;
  state: ApplicationState;
  /** Who made the last change. Null when a rule or the applicant did. */
  reviewer_id: string | null;
  reject_reason: string | null;
  closure_cause: ClosureCause | null;
  history: Application['history'];
  submitted_at: Date;
  updated_at: Date;
}

export interface DeferralApplicationRow extends BaseApplicationRow {
  kind: DeferralKind;
  original_date: IsoDate;
  due_date: IsoDate;
  requested_date: IsoDate;
}

interface ReplacementApplicationRow extends BaseApplicationRow {
  kind: ReplacementKind;
  original_date: null;
  due_date: null;
  requested_date: null;
}

export type ApplicationRow = DeferralApplicationRow | ReplacementApplicationRow;
