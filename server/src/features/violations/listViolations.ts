import {
  PAGE_SIZE,
  type Page,
  type Violation,
  type ViolationQuery,
} from '@lutong/contract';
import type {ViolationRow} from '../../db/rows/registry';
import type {AccountContext} from '../common/context';
import {selectVisibleViolations, toViolation} from './visibleViolations';

function formatCursor(row: ViolationRow): string {
  return [row.state, row.occurred_at.getTime(), row.id].join('.');
}

export async function listViolations(
  context: AccountContext,
  {filter, after}: ViolationQuery,
): Promise<Page<Violation>> {
  const query = selectVisibleViolations(context)
    .orderByRaw('state, occurred_at desc, id desc')
    .limit(PAGE_SIZE + 1);
  if (filter) {
    query.where('state', filter === 'unhandled' ? '=' : '<>', 'unhandled');
  }
  if (after) {
    const [state, occurredAtMs, id] = after.split('.');
    query.whereRaw(
      '(state > :state or state = :state and (occurred_at, id) < (:occurredAt, :id))',
      {state, occurredAt: new Date(Number(occurredAtMs)), id},
    );
  }
  const rows = await query;
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(toViolation),
    next: lastRow ? formatCursor(lastRow) : null,
  };
}
