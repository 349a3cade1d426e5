export interface ExportKind {
  /** A `from` clause in which the exported table is named `record`. */
  from: string;
  personColumn: string;
  /** Each becomes a CSV column, after `id` and `id_number`. */
  columns: string;
  condition?: string;
}

export const EXPORT_KINDS = {
  applications: {
    from: `applications record
      left join vehicles on vehicles.id = target_id
      left join offices on offices.id = pickup_office_id
      left join staff on staff.id = reviewer_id`,
    personColumn: 'person_id',
    columns: `sequence as reference, kind, vin, record.region, state, reason, note,
      original_date, due_date, requested_date, delivery_address, offices.code as pickup_office,
      reject_reason, username as reviewer, submitted_at`,
  },
  violations: {
    from: 'violations record join vehicles on vehicles.id = vehicle_id',
    personColumn: 'handler_person_id',
    columns:
      'number, vin, record.region, state, fine, points, handled_at, payment_ref',
  },
  payments: {
    from: 'payment_orders record join violations on violations.id = violation_id',
    personColumn: 'person_id',
    columns:
      'number as violation_number, status, amount_fen, paid_amount_fen, record.payment_ref',
  },
  bookings: {
    from: `exam_bookings record
      join exam_slots on exam_slots.id = slot_id
      join exam_sites on exam_sites.id = site_id`,
    personColumn: 'person_id',
    columns: 'code as site_code, subject, starts_at, state, created_at',
  },
  'plate-holds': {
    from: 'plate_candidates record',
    personColumn: 'person_id',
    columns:
      'vin, number as plate_number, plate_type, region, state, end_reason, held_until',
    condition: `state <> 'offered'`,
  },
} satisfies Record<string, ExportKind>;

export type ExportKindName = keyof typeof EXPORT_KINDS;
