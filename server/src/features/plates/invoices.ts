import type {Knex} from 'knex';
import type {InvoiceLookup} from '@lutong/contract';
import type {InvoiceRow} from '../../db/rows/plates';
import type {AccountContext} from '../common/context';
import {Refusal, requireFound} from '../common/refusal';
import {runRegistryCheck} from '../common/registryCheck';
import {requireFeatureEnabled} from '../regions/regions';

/** Searches only the user's own invoices, so no answer reveals another person's. */
function selectOwnInvoice({
  db,
  account,
}: AccountContext): Knex.QueryBuilder<InvoiceRow, InvoiceRow | undefined> {
  return db<InvoiceRow>('invoices')
    .where({buyer_person_id: account.personId})
    .first<InvoiceRow | undefined>();
}

export async function getInvoice(
  context: AccountContext,
  id: string,
): Promise<InvoiceRow> {
  return requireFound(await selectOwnInvoice(context).where({id}));
}

/** The lock serialises a VIN's writes with an import that replaces its invoice. */
export async function lockInvoice(
  context: AccountContext,
  id: string,
): Promise<InvoiceRow> {
  return requireFound(
    await selectOwnInvoice(context).where({id}).forNoKeyUpdate(),
  );
}

export function lockInvoiceByNumber(
  context: AccountContext,
  {invoiceNumber, vin}: InvoiceLookup,
): Promise<InvoiceRow> {
  return runRegistryCheck<InvoiceRow>(context, async () => {
    const invoice = await selectOwnInvoice(context)
      .where({vin, number: invoiceNumber})
      .forNoKeyUpdate();
    return invoice ?? 'invoice_not_owned';
  });
}

export async function requirePickAllowed(
  context: AccountContext,
  {vin, region}: InvoiceRow,
): Promise<void> {
  if (await context.db('vehicles').where({vin}).first('id')) {
    throw new Refusal('vehicle_already_registered');
  }
  await requireFeatureEnabled(context, 'plate_pick', region);
}
