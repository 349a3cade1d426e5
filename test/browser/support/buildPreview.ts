import path from 'node:path';

export const PREVIEW_DIRECTORY = path.join(__dirname, '../../../build/preview');

export default async function buildPreview() {
  const {build} = await import('vite');
  await build({
    configFile: path.join(__dirname, '../../../dev/preview/vite.config.mts'),
    logLevel: 'error',
  });
}
