import type {Context} from './context';
import {Refusal} from './refusal';

/** Rolls back when `operation` throws, unless it refuses with `keepWrites`. */
export async function runInTransaction<Scope extends Context, Result>(
  context: Scope,
  operation: (context: Scope) => Promise<Result>,
): Promise<Result> {
  const outcome = await context.db.transaction(async db => {
    try {
      return await operation({...context, db});
    } catch (error) {
      if (error instanceof Refusal && error.keepWrites) {
        return error;
      }
      throw error;
    }
  });
  if (outcome instanceof Refusal) {
    throw outcome;
  }
  return outcome;
}
