import {Argument, Command} from 'commander';
import {
  FEATURES,
  getRegionName,
  PROVINCES,
  type Feature,
  type RegionFeature,
} from '@lutong/contract';
import type {Context} from '../features/common/context';
import {listCities, saveRegionFeatures} from '../features/regions/regions';
import {OperatorError} from '../operatorError';
import type {TaskRunner} from './taskRunner';

export async function requireKnownRegions(
  context: Context,
  codes: string[],
): Promise<void> {
  const regions = [...PROVINCES, ...(await listCities(context))];
  const unknownCode = codes.find(
    code => !regions.some(region => region.code === code),
  );
  if (unknownCode !== undefined) {
    throw new OperatorError(
      `Region ${unknownCode} is neither a province, such as 110000, nor an imported city`,
    );
  }
}

async function switchFeature(
  context: Context,
  region: string,
  selection: Feature | 'all',
  enabled: boolean,
): Promise<string> {
  await requireKnownRegions(context, [region]);
  const features = selection === 'all' ? FEATURES : [selection];
  await saveRegionFeatures(
    context,
    features.map(feature => ({region, feature, enabled})),
  );
  return `${enabled ? 'Enabled' : 'Disabled'} in ${region}: ${features.join(', ')}`;
}

async function formatSwitches(context: Context): Promise<string> {
  const cities = await listCities(context);
  const switches = await context
    .db<RegionFeature>('region_features')
    .orderBy(['region', 'feature']);
  const lines = switches.map(({region, feature, enabled}) =>
    [
      region,
      feature.padEnd(12),
      enabled ? 'on ' : 'off',
      getRegionName(region, cities, 'en'),
    ].join('  '),
  );
  return lines.join('\n') || 'No switch is set, so every function is off.';
}

export function createRegionCommand(runTask: TaskRunner): Command {
  const command = new Command('region').description(
    'Switch functions on and off by region',
  );
  for (const verb of ['enable', 'disable']) {
    command
      .command(verb)
      .argument(
        '<region>',
        'the six-digit code of a province or an imported city',
      )
      .addArgument(new Argument('<feature>').choices([...FEATURES, 'all']))
      .action((region: string, feature: Feature | 'all') =>
        runTask(context =>
          switchFeature(context, region, feature, verb === 'enable'),
        ),
      );
  }
  command.command('list').action(() => runTask(formatSwitches));
  return command;
}
