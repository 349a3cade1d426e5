import type {PaymentStatus} from '@lutong/contract';

export interface PaymentOrderRow {
  id: string;
  sequence: string;
  violation_id: string;
  person_id: string;
  amount_fen: number;
  status: PaymentStatus;
  paid_amount_fen: number | null;
  payment_ref: string | null;
  opened_at: Date;
  updated_at: Date;
}
