import {listCities, listRegionFeatures} from '../../features/regions/regions';
import type {Handlers} from '../handlerTypes';

export const regionHandlers = {
  listCities: async context => ({items: await listCities(context), next: null}),
  listRegionFeatures: async (context, {query}) => ({
    items: await listRegionFeatures(context, query.region),
    next: null,
  }),
} satisfies Partial<Handlers>;
