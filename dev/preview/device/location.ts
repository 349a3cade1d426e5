import type {LocationService, PositionResult} from '../../../src/types/device';
import {getPhoneState, updatePhoneState, type PhoneState} from '../phoneState';

const FIX_DELAY_MS = 400;
const NO_SIGNAL_DELAY_MS = 3000;

function createFix(
  lat: number,
  lng: number,
  accuracyMeters = 15,
): PositionResult {
  return {status: 'located', wgs84: {lat, lng}, accuracyMeters};
}

const POSITIONS: Record<PhoneState['Position'], PositionResult> = {
  Beijing: createFix(39.92371, 116.41148),
  'Beijing, approximate': createFix(39.93, 116.42, 2000),
  Shanghai: createFix(31.23235, 121.46917),
  Shenzhen: createFix(22.54582, 114.05281),
  London: createFix(51.50735, -0.12776),
  'switched off': {status: 'disabled'},
  'no signal': {status: 'timeout'},
};

export const browserLocation: LocationService = {
  async getPosition() {
    const state = getPhoneState();
    if (state['Location permission'] !== 'granted') {
      return {status: 'denied'};
    }
    const result = POSITIONS[state.Position];
    await new Promise(resolve =>
      setTimeout(
        resolve,
        result.status === 'timeout' ? NO_SIGNAL_DELAY_MS : FIX_DELAY_MS,
      ),
    );
    return result;
  },
  openLocationSettings: async () =>
    updatePhoneState({lastHandOff: 'Location settings'}),
};
