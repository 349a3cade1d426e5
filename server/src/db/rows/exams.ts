import type {ExamBookingState, ExamSubject} from '@lutong/contract';

export interface ExamSlotRow {
  id: string;
  site_id: string;
  subject: ExamSubject;
  starts_at: Date;
  capacity: number;
  booked: number;
}

export interface ExamBookingRow {
  id: string;
  sequence: string;
  person_id: string;
  slot_id: string;
  state: ExamBookingState;
  created_at: Date;
  updated_at: Date;
}
