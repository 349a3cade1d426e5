import {createApp} from './app';
import {createRequestPool} from './db/connection';
import {openDatabase} from './db/openDatabase';
import type {Services} from './features/common/context';
import {createSecrets} from './features/common/secrets';
import {createPaymentClient} from './gateways/paymentClient';
import {createSmsGateway} from './gateways/smsGateway';
import {startHttpServer, waitForShutdownSignal} from './httpServer';
import {createLogger} from './logger';
import {exitWithError} from './operatorError';
import {startScheduler} from './scheduler';
import {readSettings, serverSettingsSchema} from './settings';

async function runServer(): Promise<void> {
  const settings = readSettings(serverSettingsSchema, process.env);
  const secrets = createSecrets(settings.SECRET_KEY);
  const logger = createLogger();
  const batchPool = await openDatabase(settings.DATABASE_URL, {
    environment: 'production',
    keyFingerprint: secrets.keyFingerprint,
  });
  const requestPool = createRequestPool(settings.DATABASE_URL);

  const services: Services = {
    db: requestPool,
    secrets,
    logger,
    getNow: () => new Date(),
    paymentGateway: createPaymentClient(settings),
    codeSender: createSmsGateway(
      settings.SMS_GATEWAY_URL,
      settings.SMS_GATEWAY_TOKEN,
    ),
  };
  const app = createApp(services, settings.TRUSTED_PROXIES);
  const server = await startHttpServer(app, settings.PORT, settings.HOST);
  const stopScheduler = startScheduler({...services, db: batchPool});
  logger.info({port: server.port}, 'listening');

  await waitForShutdownSignal();
  stopScheduler();
  await server.close();
  await Promise.all([requestPool.destroy(), batchPool.destroy()]);
  logger.info('stopped');
}

runServer().catch(exitWithError);
