import type {
  HoldEndReason,
  IsoDate,
  PlateCandidateState,
  PlateType,
} from '@lutong/contract';

export interface InvoiceRow {
  id: string;
  vin: string;
  number: string;
  issued_on: IsoDate;
  buyer_person_id: string;
  model: string;
  plate_type: PlateType;
  region: string;
  last_offered_numbers: string[];
  refresh_date: IsoDate | null;
  refresh_count: number;
}

export interface PlateCandidateRow {
  id: string;
  person_id: string;
  vin: string;
  number: string;
  plate_type: PlateType;
  region: string;
  state: PlateCandidateState;
  end_reason: HoldEndReason | null;
  held_until: Date;
  updated_at: Date;
}
