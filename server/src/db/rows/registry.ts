import type {
  IsoDate,
  LicenceStatus,
  PlateType,
  VehicleStatus,
  ViolationState,
} from '@lutong/contract';
import type {Timestamp} from './accounts';

export interface VehicleRow {
  id: string;
  vin: string;
  plate_number: string;
  plate_type: PlateType;
  model: string;
  region: string;
  owner_name: string;
  owner_person_id: string;
  owned_since: IsoDate;
  status: VehicleStatus;
  inspection_due: IsoDate;
  insurance_due: IsoDate;
}

export interface LicenceRow {
  id: string;
  person_id: string;
  holder_name: string;
  file_number: string;
  class: string;
  region: string;
  valid_until: IsoDate | null;
  review_due: IsoDate | null;
  medical_due: IsoDate | null;
  status: LicenceStatus;
  points_used: number;
  as_of: Timestamp;
}

export interface ViolationRow {
  id: string;
  number: string;
  vehicle_id: string;
  plate_number: string;
  occurred_at: Date;
  place: string;
  region: string;
  code: string;
  description: string;
  fine: number;
  points: number;
  state: ViolationState;
  evidence_photo_ids: string[];
  handler_person_id: string | null;
  driver_licence_id: string | null;
  handled_at: Date | null;
  payment_ref: string | null;
  updated_at: Date | null;
}
