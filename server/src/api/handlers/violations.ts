import {tryRefreshOrders} from '../../features/payments/refreshOrders';
import {startPayment} from '../../features/payments/startPayment';
import {handleViolation} from '../../features/violations/handleViolation';
import {listViolations} from '../../features/violations/listViolations';
import {
  getEvidencePhoto,
  getVisibleViolation,
  loadViolationDetail,
} from '../../features/violations/violationRecord';
import type {Handlers} from '../handlerTypes';

export const violationHandlers = {
  async listViolations(context, {query}, services) {
    // An unverified account only claims to be this person.
    if (
      query.after === undefined &&
      context.account.verification === 'verified'
    ) {
      await tryRefreshOrders(context, services, {
        person_id: context.account.personId,
      });
    }
    return listViolations(context, query);
  },
  async getViolation(context, {params}, services) {
    if (context.account.verification === 'verified') {
      await tryRefreshOrders(context, services, {
        person_id: context.account.personId,
        violation_id: params.id,
      });
    }
    const row = await getVisibleViolation(context, params.id);
    return loadViolationDetail(context, row);
  },
  getEvidencePhoto: (context, {params, query}) =>
    getEvidencePhoto(context, params.id, query.size),
  handleViolation: (context, {params, body}) =>
    handleViolation(context, params.id, body),
  startPayment: (context, {params}, {paymentGateway}) =>
    startPayment(context, paymentGateway, params.id),
} satisfies Partial<Handlers>;
