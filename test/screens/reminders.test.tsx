import {screen} from '@testing-library/react-native';
import {START_TIME} from '../support/clock';
import {launchSignedIn, pressByRole} from './support/renderApp';

test("a reminder of an unknown kind shows the server's message", async () => {
  await launchSignedIn({
    reminders: [
      {
        id: '1',
        kind: 'added_later',
        details: {},
        message: 'A newer notice',
        createdAt: START_TIME,
        read: false,
      },
    ],
  });
  await pressByRole('tab', 'Reminders');
  expect(screen.getByText('A newer notice')).toBeOnTheScreen();
});
