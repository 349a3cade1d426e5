import {countDaysUntil, type IsoDate} from '../common/dates';
import {getDueDate} from '../licence/rules';
import {OBLIGATIONS, type Licence, type Obligation} from '../licence/schemas';
import type {Vehicle} from '../vehicles/schemas';

export const DUE_SOON_DAYS = 30;

export type Deadline =
  | {kind: 'inspection' | 'insurance'; date: IsoDate; vehicle: Vehicle}
  | {kind: Obligation; date: IsoDate; vehicle: null};

export type Urgency = 'overdue' | 'soon' | 'later';

export function getUrgency(date: IsoDate, today: IsoDate): Urgency {
  const dayCount = countDaysUntil(date, today);
  if (dayCount < 0) {
    return 'overdue';
  }
  return dayCount <= DUE_SOON_DAYS ? 'soon' : 'later';
}

function listVehicleDeadlines(vehicle: Vehicle): Deadline[] {
  if (vehicle.status === 'scrapped') {
    return [];
  }
  return [
    {kind: 'inspection', date: vehicle.inspectionDue, vehicle},
    {kind: 'insurance', date: vehicle.insuranceDue, vehicle},
  ];
}

function listLicenceDeadlines(licence: Licence | null): Deadline[] {
  if (!licence || licence.status === 'revoked') {
    return [];
  }
  return OBLIGATIONS.flatMap(kind => {
    const date = getDueDate(licence, kind);
    return date === null ? [] : [{kind, date, vehicle: null}];
  });
}

/** Earliest first. Scrapped vehicles and revoked licences have no deadlines. */
export function listDeadlines(
  vehicles: Vehicle[],
  licence: Licence | null,
): Deadline[] {
  return [
    ...listLicenceDeadlines(licence),
    ...vehicles.flatMap(listVehicleDeadlines),
  ].sort((first, second) => countDaysUntil(first.date, second.date));
}
