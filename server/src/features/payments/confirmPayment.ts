import {createContext, type Services} from '../common/context';
import {applyReport} from './applyReport';
import {tryRefreshOrders} from './refreshOrders';

export async function confirmPayment(
  services: Services,
  body: string,
  signature: string,
): Promise<void> {
  const report = services.paymentGateway.verifyConfirmation(body, signature);
  const context = createContext(services);
  const violationId = await applyReport(context, report);
  if (report.status === 'paid') {
    // After a late confirmation, this closes the order that replaced the paid one.
    await tryRefreshOrders(context, services, {violation_id: violationId});
  }
}
