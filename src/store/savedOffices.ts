import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  HOUR_MS,
  type CalendarDay,
  type ServiceLocation,
} from '@lutong/contract';

const MAX_TOTAL_LENGTH = 150_000;
// Lists loaded this shortly before the latest are kept with it, so that a
// filter can be widened offline.
const MERGE_WINDOW_MS = HOUR_MS;

export interface LoadedOffices {
  offices: ServiceLocation[];
  calendar: CalendarDay[];
  /** By the phone's clock, in Unix milliseconds. */
  loadedAt: number;
}

interface SavedOffice {
  office: ServiceLocation;
  loadedAt: number;
}

export interface SavedOffices {
  rows: SavedOffice[];
  calendar: CalendarDay[];
}

const initialState: SavedOffices = {rows: [], calendar: []};

function limitRows(rows: SavedOffice[]): SavedOffice[] {
  let length = 0;
  return rows.filter(row => {
    length += JSON.stringify(row).length;
    return length <= MAX_TOTAL_LENGTH;
  });
}

/**
 * The offices that Locations listed last. Unlike `savedResponses`, it is not keyed
 * by the request, which holds the user's position and changes as they move.
 */
export const savedOfficesSlice = createSlice({
  name: 'savedOffices',
  initialState,
  reducers: {
    /** The first of `offices` are kept when not all fit. */
    officesLoaded(state, {payload}: PayloadAction<LoadedOffices>) {
      const {offices, calendar, loadedAt} = payload;
      if (offices.length === 0) {
        return state;
      }
      const loadedIds = new Set(offices.map(office => office.id));
      const earlierRows = state.rows.filter(
        row =>
          !loadedIds.has(row.office.id) &&
          Math.abs(loadedAt - row.loadedAt) < MERGE_WINDOW_MS,
      );
      const rows = limitRows([
        ...offices.map(office => ({office, loadedAt})),
        ...earlierRows,
      ]);
      // Stored nearest first, the order would reveal the user's position.
      rows.sort((first, second) =>
        first.office.id < second.office.id ? -1 : 1,
      );
      return {rows, calendar};
    },
  },
});

export const {officesLoaded} = savedOfficesSlice.actions;
