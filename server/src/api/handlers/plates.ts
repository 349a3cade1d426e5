import {listPlateHolds} from '../../features/plates/candidates';
import {holdPlate} from '../../features/plates/holdPlate';
import {getInvoice} from '../../features/plates/invoices';
import {openPlatePick, readPlatePick} from '../../features/plates/platePick';
import {refreshCandidates} from '../../features/plates/refreshCandidates';
import type {Handlers} from '../handlerTypes';

export const plateHandlers = {
  listPlateHolds: async context => ({
    items: await listPlateHolds(context),
    next: null,
  }),
  openPlatePick: (context, {body}) => openPlatePick(context, body),
  getPlatePick: async (context, {params}) =>
    readPlatePick(context, await getInvoice(context, params.id)),
  refreshPlateCandidates: (context, {params, body}) =>
    refreshCandidates(context, params.id, body.pattern),
  holdPlate: (context, {params, body}) =>
    holdPlate(context, params.id, body.candidateId),
} satisfies Partial<Handlers>;
