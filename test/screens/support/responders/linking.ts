import {HOME, LICENCE, VEHICLE} from '../records';
import type {Responders} from '.';
import {accountResponders} from './account';

export const linkingResponders = {
  getHome: records => ({
    ...HOME,
    user: records.user,
    vehicles: records.vehicles,
    licence: records.licence,
    regionFeatures: accountResponders.listRegionFeatures(records, {
      query: {region: records.user.homeRegion},
    }).items,
    ...records.home,
  }),
  listVehicles: ({vehicles}) => ({items: vehicles, next: null}),
  listUnlinkedVehicles: ({unlinkedPlates = []}) => ({
    items: unlinkedPlates,
    next: null,
  }),
  linkVehicle(records, {body}) {
    records.vehicles = [...records.vehicles, {...VEHICLE, ...body}];
    return records.vehicles.at(-1);
  },
  getVehicle: ({vehicles}, {params}) => ({
    ...vehicles.find(({id}) => id === params.id),
    openViolations: [],
    openViolationTotals: {count: 0, fine: 0, points: 0},
  }),
  unlinkVehicle(records, {params}) {
    records.vehicles = records.vehicles.filter(({id}) => id !== params.id);
    return {};
  },
  getLicence: ({licence}) => licence,
  linkLicence: records => (records.licence = LICENCE),
  unlinkLicence(records) {
    records.licence = null;
    return {};
  },
} satisfies Partial<Responders>;
