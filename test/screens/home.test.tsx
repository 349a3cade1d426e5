import {screen} from '@testing-library/react-native';
import {HOME, LICENCE} from './support/records';
import {launchSignedIn, pressButton} from './support/renderApp';
import {APPLICATION} from './support/responders/applications';

const EXPIRING_LICENCE = {...LICENCE, validUntil: '2027-03-08'};

test('a date with an open request leads to it instead of offering another', async () => {
  await launchSignedIn({
    licence: {...EXPIRING_LICENCE, reviewDue: '2027-02-01'},
    applications: [APPLICATION],
    home: {
      openBusiness: {
        ...HOME.openBusiness,
        deferrals: [{id: APPLICATION.id, kind: 'defer_renewal'}],
      },
    },
  });
  expect(screen.queryByLabelText('Ask to defer: Licence renewal')).toBeNull();
  expect(
    screen.getByLabelText('Ask to defer: Licence review'),
  ).toBeOnTheScreen();

  await pressButton('Request in progress: Licence renewal');
  expect(screen.getByText('Nothing is deferred yet')).toBeOnTheScreen();
});

test('states the driving ban while a deferral is in force', async () => {
  const deferral = {
    obligation: 'renewal',
    originalDate: '2027-03-08',
    deferredUntil: '2028-03-08',
  };
  await launchSignedIn({
    licence: {...LICENCE, validUntil: '2028-03-08', deferrals: [deferral]},
  });
  expect(
    screen.getByText('You may not drive during your deferral'),
  ).toBeOnTheScreen();
});

test('tiles report nothing about records that are not linked', async () => {
  await launchSignedIn();
  expect(screen.getByText('No vehicle linked')).toBeOnTheScreen();
  expect(screen.getByText('No licence linked')).toBeOnTheScreen();
});
