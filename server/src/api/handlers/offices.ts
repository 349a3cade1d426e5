import {getLocation, listLocations} from '../../features/offices/offices';
import type {Handlers} from '../handlerTypes';

export const officeHandlers = {
  listLocations: (context, {query}) => listLocations(context, query),
  getLocation: (context, {params}) => getLocation(context, params.id),
} satisfies Partial<Handlers>;
