import {isFeatureEnabled, isTileEnabled} from '@lutong/contract';
import {HOME, LICENCE, VEHICLE} from '../screens/support/records';

const SWITCHES = [
  {region: '440000', feature: 'vehicles', enabled: true},
  {region: '440300', feature: 'vehicles', enabled: false},
  {region: '440300', feature: 'deferrals', enabled: true},
];

test.each([
  ['vehicles', '440100', true, 'a city follows its province'],
  ['vehicles', '440300', false, 'a city can switch off'],
  ['deferrals', '440300', true, 'a city can switch on'],
  ['vehicles', '110000', false, 'no switch means off'],
])('%s in %s is %s: %s', (feature, region, expected) => {
  expect(isFeatureEnabled(SWITCHES, feature, region)).toBe(expected);
});

describe('a tile', () => {
  const home = {
    ...HOME,
    user: {homeRegion: '440000'},
    regionFeatures: SWITCHES,
  };

  test('follows the home region when there are no records', () => {
    expect(isTileEnabled(home, 'vehicles')).toBe(true);
  });

  test('is grey when the regions of all records are off', () => {
    expect(isTileEnabled({...home, vehicles: [VEHICLE]}, 'vehicles')).toBe(
      false,
    );
  });

  test("is enabled when one record's region is on", () => {
    const vehicles = [VEHICLE, {...VEHICLE, registrationRegion: '440100'}];
    expect(isTileEnabled({...home, vehicles}, 'vehicles')).toBe(true);
  });

  test("for licence business follows the licence's region", () => {
    expect(
      isTileEnabled(
        {...home, licence: {...LICENCE, issueRegion: '440300'}},
        'deferrals',
      ),
    ).toBe(true);
  });
});
