import {homeQuery} from '../../features/home/homeQuery';
import type {Handlers} from '../handlerTypes';
import {accountHandlers} from './account';
import {applicationHandlers} from './applications';
import {examHandlers} from './exams';
import {licenceHandlers} from './licence';
import {officeHandlers} from './offices';
import {photoHandlers} from './photos';
import {plateHandlers} from './plates';
import {regionHandlers} from './regions';
import {reminderHandlers} from './reminders';
import {vehicleHandlers} from './vehicles';
import {violationHandlers} from './violations';

export const handlers: Handlers = {
  getHome: homeQuery,
  ...accountHandlers,
  ...applicationHandlers,
  ...licenceHandlers,
  ...officeHandlers,
  ...photoHandlers,
  ...regionHandlers,
  ...reminderHandlers,
  ...vehicleHandlers,
  ...violationHandlers,
  ...examHandlers,
  ...plateHandlers,
};
