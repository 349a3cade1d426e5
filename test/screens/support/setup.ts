import {START_TIME} from '../../support/clock';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();

beforeEach(() => jest.useFakeTimers({now: new Date(START_TIME)}));
