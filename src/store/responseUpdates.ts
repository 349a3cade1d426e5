import {isAnyOf, type UnknownAction} from '@reduxjs/toolkit';
import {
  isOpenState,
  type Application,
  type EndpointName,
  type Licence,
  type Page,
  type RequestInput,
  type ResponseBody,
  type Vehicle,
  type Violation,
} from '@lutong/contract';
import {getCacheKey} from '../api/api';
import {applicationsApi} from '../api/applications';
import {examsApi} from '../api/exams';
import {homeApi} from '../api/home';
import {licenceApi} from '../api/licence';
import {vehiclesApi} from '../api/vehicles';
import {violationsApi} from '../api/violations';

interface ResponseUpdate {
  cacheKey: string;
  /** Undefined, as the argument or the result, means that no response is saved. */
  updateData(data: unknown): unknown;
  /** The whole response is new. After a partial update it keeps its age. */
  isReplacement?: boolean;
}

function createReplacement<Name extends EndpointName>(
  name: Name,
  request: RequestInput<Name>,
  data: ResponseBody<Name>,
): ResponseUpdate {
  return {...createUpdate(name, request, () => data), isReplacement: true};
}

function createUpdate<Name extends EndpointName>(
  name: Name,
  request: RequestInput<Name>,
  updateData: (data?: ResponseBody<Name>) => ResponseBody<Name> | undefined,
): ResponseUpdate {
  return {cacheKey: getCacheKey(name, request), updateData};
}

/** Replaces or prepends `item` in a paged list, or removes it unless `isListed`. */
function createListUpdate<Name extends EndpointName>(
  name: Name,
  request: RequestInput<Name>,
  item: {id: string},
  isListed = true,
): ResponseUpdate {
  function updateData(data?: {pages: Page<{id: string}>[]}): typeof data {
    const newItems = isListed ? [item] : [];
    const wasListed = data?.pages.some(page =>
      page.items.some(({id}) => id === item.id),
    );
    const pages = data?.pages.map((page, index) => ({
      ...page,
      items:
        index === 0 && !wasListed
          ? [...newItems, ...page.items]
          : page.items.flatMap(row => (row.id === item.id ? newItems : row)),
    }));
    return pages && {pages};
  }
  return {cacheKey: getCacheKey(name, request), updateData};
}

function listVehicleUpdates(
  vehicleId: string,
  linkedVehicles: Vehicle[],
): ResponseUpdate[] {
  const updateVehicles = (vehicles: Vehicle[]): Vehicle[] => [
    ...vehicles.filter(({id}) => id !== vehicleId),
    ...linkedVehicles,
  ];
  return [
    createUpdate(
      'listVehicles',
      {},
      page => page && {...page, items: updateVehicles(page.items)},
    ),
    createUpdate(
      'getHome',
      {},
      home => home && {...home, vehicles: updateVehicles(home.vehicles)},
    ),
  ];
}

function listLicenceUpdates(licence: Licence | null): ResponseUpdate[] {
  return [
    createReplacement('getLicence', {}, licence),
    createUpdate('getHome', {}, home => home && {...home, licence}),
  ];
}

function listApplicationUpdates(application: Application): ResponseUpdate[] {
  const name = 'listApplications';
  const {id, state} = application;
  const isOpen = isOpenState(state);
  return [
    createReplacement('getApplication', {params: {id}}, application),
    createListUpdate(name, {query: {}}, application),
    createListUpdate(name, {query: {filter: 'open'}}, application, isOpen),
    createListUpdate(name, {query: {filter: 'closed'}}, application, !isOpen),
  ];
}

function listViolationUpdates(handled: Violation): ResponseUpdate[] {
  const name = 'listViolations';
  return [
    createReplacement(
      'getViolation',
      {params: {id: handled.id}},
      {...handled, paymentStatus: null},
    ),
    createListUpdate(name, {query: {filter: 'unhandled'}}, handled, false),
    createListUpdate(name, {query: {filter: 'handled'}}, handled),
  ];
}

const isApplicationWrite = isAnyOf(
  applicationsApi.submitApplication.matchFulfilled,
  applicationsApi.withdrawApplication.matchFulfilled,
);

const isBookingWrite = isAnyOf(
  examsApi.bookExam.matchFulfilled,
  examsApi.cancelExamBooking.matchFulfilled,
);

/**
 * What the response in `action` implies for other saved responses. Their refetch
 * may never happen, and a saved list without an accepted request would look lost.
 */
export function listResponseUpdates(action: UnknownAction): ResponseUpdate[] {
  if (homeApi.getHome.matchFulfilled(action)) {
    const {vehicles, licence} = action.payload;
    return [
      createReplacement('listVehicles', {}, {items: vehicles, next: null}),
      createReplacement('getLicence', {}, licence),
    ];
  }
  if (vehiclesApi.linkVehicle.matchFulfilled(action)) {
    return listVehicleUpdates(action.payload.id, [action.payload]);
  }
  if (vehiclesApi.unlinkVehicle.matchFulfilled(action)) {
    return listVehicleUpdates(action.meta.arg.originalArgs.params.id, []);
  }
  if (licenceApi.linkLicence.matchFulfilled(action)) {
    return listLicenceUpdates(action.payload);
  }
  if (licenceApi.unlinkLicence.matchFulfilled(action)) {
    return listLicenceUpdates(null);
  }
  if (isApplicationWrite(action)) {
    return listApplicationUpdates(action.payload);
  }
  if (violationsApi.handleViolation.matchFulfilled(action)) {
    return listViolationUpdates(action.payload);
  }
  if (isBookingWrite(action)) {
    return [createListUpdate('listExamBookings', {query: {}}, action.payload)];
  }
  return [];
}
