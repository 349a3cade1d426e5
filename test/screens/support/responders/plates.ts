import type {PlateCandidate, PlatePick} from '@lutong/contract';
import {USER} from '../records';
import type {Responders} from '.';

export const PLATE_HOLD: PlateCandidate = {
  id: '00000000-0000-4000-8000-000000000071',
  userId: USER.id,
  region: USER.homeRegion,
  number: '京N6K018',
  plateType: '02',
  vin: 'LZZAB41C7V0410041',
  heldUntil: '2027-02-07T10:00:00+08:00',
  state: 'held',
  endReason: null,
};

const PLATE_PICK: PlatePick = {
  id: '00000000-0000-4000-8000-000000000072',
  vin: PLATE_HOLD.vin,
  model: '大众 朗逸',
  region: PLATE_HOLD.region,
  plateType: PLATE_HOLD.plateType,
  candidates: [{...PLATE_HOLD, state: 'offered'}],
  hold: null,
  refreshesLeft: 10,
};

function getPlatePick({platePick}) {
  return {...PLATE_PICK, ...platePick};
}

export const plateResponders = {
  listPlateHolds: ({plateHolds = []}) => ({items: plateHolds, next: null}),
  getPlatePick,
  openPlatePick: getPlatePick,
  refreshPlateCandidates: getPlatePick,
  holdPlate(records) {
    records.plateHolds = [PLATE_HOLD];
    records.platePick = {candidates: [], hold: PLATE_HOLD};
    return PLATE_HOLD;
  },
} satisfies Partial<Responders>;
