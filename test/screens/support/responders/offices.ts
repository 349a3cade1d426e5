import {isWithinRegion, type ServiceLocation} from '@lutong/contract';
import type {Responders} from '.';

export const OFFICE: ServiceLocation = {
  id: '00000000-0000-4000-8000-000000000050',
  region: '110000',
  name: '东城交通服务大厅',
  address: '北京市东城区示范路1号',
  phone: '010-00000101',
  lat: 39.93,
  lng: 116.42,
  businessTypes: ['vehicles', 'licence', 'replacements', 'deferrals'],
  hours: 'Mo-Fr 09:00-12:00,13:30-17:00',
  weeklyHours: [
    ...Array(5).fill([
      [540, 720],
      [810, 1020],
    ]),
    [],
    [],
  ],
  exceptions: [],
};

export const officeResponders = {
  listLocations: ({offices = [OFFICE], calendar = []}, {query}) => ({
    items: offices.filter(
      ({region, businessTypes}) =>
        (!query.region || isWithinRegion(region, query.region)) &&
        (!query.business || businessTypes.includes(query.business)),
    ),
    next: null,
    calendar,
  }),
  getLocation: ({offices = [OFFICE], calendar = []}, {params}) => ({
    ...offices.find(({id}) => id === params.id),
    calendar,
  }),
} satisfies Partial<Responders>;
