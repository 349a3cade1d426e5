import {
  findNextOpening,
  getBeijingDate,
  getOpenStatus,
  getProvinceCode,
  isOpenOn,
  isWithinRegion,
  type Feature,
  type IsoDate,
  type OfficeHours,
} from '@lutong/contract';
import type {LoadedOffices, SavedOffices} from '../../store/savedOffices';

export const OPEN_NOW = 'now';

export interface OfficeFilters {
  business?: Feature;
  region?: string;
  day?: typeof OPEN_NOW | IsoDate;
}

/** Answers a request from the saved offices, as the server would. */
export function filterSavedOffices(
  saved: SavedOffices,
  {business, region}: OfficeFilters,
): LoadedOffices | undefined {
  const findRows = (parent: string | undefined): SavedOffices['rows'] =>
    saved.rows.filter(
      ({office}) =>
        (!business || office.businessTypes.includes(business)) &&
        (!parent || isWithinRegion(office.region, parent)),
    );
  const regionRows = findRows(region);
  const rows =
    region && regionRows.length === 0
      ? findRows(getProvinceCode(region))
      : regionRows;
  if (rows.length === 0) {
    return undefined;
  }
  return {
    offices: rows.map(row => row.office),
    calendar: saved.calendar,
    loadedAt: Math.min(...rows.map(row => row.loadedAt)),
  };
}

export function matchesDay(
  office: OfficeHours,
  day: OfficeFilters['day'],
  nowMs: number,
): boolean {
  if (day === OPEN_NOW) {
    return getOpenStatus(office, nowMs).state === 'open';
  }
  return day === undefined || isOpenOn(office, day, nowMs);
}

/** The earliest day on which any office is open, then the first such day after `day`. */
export function listAlternativeDays(
  offices: OfficeHours[],
  day: OfficeFilters['day'],
  nowMs: number,
): IsoDate[] {
  const today = getBeijingDate(nowMs);
  const fromDates = day && day !== OPEN_NOW ? [today, day] : [today];
  const dates = fromDates.flatMap(fromDate =>
    offices
      .flatMap(
        office => findNextOpening(office, fromDate, nowMs)?.day.date ?? [],
      )
      .sort()
      .slice(0, 1),
  );
  return [...new Set(dates)];
}
