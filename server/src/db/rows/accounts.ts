import type {Verification} from '@lutong/contract';

/** A Date when selected as a column, a string when nested in JSON. */
export type Timestamp = Date | string;

export interface AccountRow {
  id: string;
  phone: string | null;
  person_id: string;
  name: string;
  id_number_masked: string;
  home_region: string;
  verification: Verification;
  reject_reason: string | null;
  face_photo_id: string | null;
  claim_submitted_at: Timestamp | null;
  created_at: Timestamp;
  last_used_at: Timestamp;
}

export interface SignInCodeRow {
  phone_hash: Buffer;
  /** Null once the code has been used. */
  code_hash: Buffer | null;
  attempt_count: number;
  sent_at: Date;
}

export interface StaffRow {
  id: string;
  username: string;
  password_hash: string;
  regions: string[];
  disabled: boolean;
}
