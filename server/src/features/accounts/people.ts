import {isForeignKeyViolation} from '../../db/errors';
import type {Context} from '../common/context';

/** Stores `idNumber` sealed and returns the person's id. */
export async function savePerson(
  {db, secrets}: Context,
  idNumber: string,
): Promise<string> {
  const id = secrets.getPersonId(idNumber);
  // Merging locks an existing row against a concurrent deletion.
  await db('people')
    .insert({id, sealed_id_number: secrets.sealText(idNumber)})
    .onConflict('id')
    .merge(['id']);
  return id;
}

/** Keeps the sealed ID number only while an account or official record needs it. */
export async function deletePersonIfUnreferenced(
  {db}: Context,
  personId: string,
): Promise<void> {
  try {
    await db.transaction(savepoint =>
      savepoint('people').where({id: personId}).delete(),
    );
  } catch (error) {
    if (!isForeignKeyViolation(error)) {
      throw error;
    }
  }
}
