import {DeviceEventEmitter, TextInput} from 'react-native';
import {act, renderHook, screen} from '@testing-library/react-native';
import {useFocusedFieldScroll} from '../../src/hooks/useFocusedFieldScroll';
import {launchSignedIn, pressButton, pressByRole} from './support/renderApp';
import {APPLICATION} from './support/responders/applications';

async function openProfile() {
  const app = await launchSignedIn();
  await pressByRole('tab', 'Profile');
  return app;
}

test.each([
  ['sheet', /^Language/, 'Close'],
  ['dialog', 'Sign out', 'Cancel'],
])(
  'an open %s hides the screen from screen readers',
  async (_kind, openLabel, closeLabel) => {
    await openProfile();
    await pressButton(openLabel);
    expect(screen.queryByRole('tab', {name: 'Profile'})).toBeNull();
    await pressButton(closeLabel);
    expect(screen.getByRole('tab', {name: 'Profile'})).toBeOnTheScreen();
  },
);

test('a sheet that is closed before it animates is removed', async () => {
  await openProfile();
  await pressButton(/^Language/);
  await pressButton('Close');
  expect(screen.queryAllByRole('radio')).toEqual([]);
});

test('the chosen theme is passed to the system', async () => {
  const {device} = await openProfile();
  await pressButton(/^Theme/);
  await pressByRole('radio', 'Dark');
  expect(device.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test("the photo viewer fills Paper's inner surface on iOS", async () => {
  await launchSignedIn({applications: [APPLICATION]});
  await pressByRole('tab', 'Applications');
  await pressButton(/Renewal deferral/);
  await pressButton('View Photo 1');
  expect(screen.getByTestId('modal-surface')).toHaveStyle({flex: 1});
});

test.each([
  ['ios', '700'],
  ['android', '600'],
])('bold text on %s has weight %s', (os, expectedWeight) => {
  jest.isolateModules(() => {
    const platform = jest.replaceProperty(
      require('react-native').Platform,
      'OS',
      os,
    );
    const {TEXT_VARIANTS} = require('../../src/theme/typography');
    platform.restore();
    expect(TEXT_VARIANTS.title.fontWeight).toBe(expectedWeight);
  });
});

test.each([
  ['scrolls to a covered field', 500, [[{y: 182}]]],
  ['does not scroll to a visible field', 300, []],
])('opening the keyboard %s', (_title, fieldBottom, expectedCalls) => {
  const scrollTo = jest.fn();
  const focusedInput = jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({getBoundingClientRect: () => ({bottom: fieldBottom})});
  renderHook(useFocusedFieldScroll).result.current.current = {
    scrollTo,
    getNativeScrollRef: () => ({
      scrollTop: 50,
      contains: () => true,
      getBoundingClientRect: () => ({bottom: 400}),
    }),
  };
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  focusedInput.mockRestore();
  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});
