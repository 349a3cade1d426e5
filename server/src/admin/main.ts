import {openDatabase} from '../db/openDatabase';
import {createSecrets} from '../features/common/secrets';
import {exitWithError} from '../operatorError';
import {adminSettingsSchema, readSettings} from '../settings';
import {createAdminProgram} from './program';

createAdminProgram(async () => {
  const settings = readSettings(adminSettingsSchema, process.env);
  const secrets = createSecrets(settings.SECRET_KEY);
  const db = await openDatabase(settings.DATABASE_URL, {
    environment: 'production',
    keyFingerprint: secrets.keyFingerprint,
  });
  return {db, secrets, getNow: () => new Date()};
})
  .parseAsync()
  .catch(exitWithError);
