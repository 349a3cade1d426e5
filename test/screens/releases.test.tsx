import {screen} from '@testing-library/react-native';
import {ENDPOINTS} from '@lutong/contract';
import {createAppStore} from '../../src/store/createAppStore';
import {listReleases, readFixture} from '../releases/releaseFiles';
import {openScreen} from '../releases/savedScreens';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressByRole,
} from './support/renderApp';
import {createScriptedDevice} from './support/scriptedDevice';

describe.each(listReleases())('the phone storage of release %s', release => {
  const {token, storedItems, textsByScreen} = JSON.parse(
    readFixture(release, 'phone.json'),
  );

  /** Offline and set to Chinese, so records and English can come only from storage. */
  async function restoreDevice() {
    const device = createScriptedDevice();
    for (const [key, value] of Object.entries(storedItems)) {
      await device.storage.setItem(key, value);
    }
    await device.tokenStorage.writeToken(token);
    device.getLanguage.mockReturnValue('zh');
    device.setOnline(false);
    return device;
  }

  test.each(Object.entries(textsByScreen))(
    'fills the %s screen',
    async (screenName, texts) => {
      await launchApp({device: await restoreDevice()});
      await openScreen(screenName);
      for (const text of texts) {
        expect(screen.getAllByText(text, {exact: false})[0]).toBeOnTheScreen();
      }
    },
  );

  test('yields saved responses that fit the contract', async () => {
    const {store} = createAppStore(await restoreDevice());
    await advanceTime();
    const savedResponses = Object.entries(store.getState().savedResponses);
    expect(savedResponses).not.toHaveLength(0);
    for (const [key, {data}] of savedResponses) {
      const {response} = ENDPOINTS[key.split('(')[0]];
      for (const page of data?.pages ?? [data]) {
        expect([key, response.safeParse(page).error?.issues]).toEqual([
          key,
          undefined,
        ]);
      }
    }
  });

  test('yields a draft that can be sent', async () => {
    const {backend, setOnline} = await launchApp({
      device: await restoreDevice(),
    });
    await openScreen('draft');
    backend.failEndpoint('getHome');
    await setOnline(true);
    await pressByRole('checkbox', /may not drive/);
    await pressButton('Submit request');
    const [{body, headers}] = backend.listRequests('submitApplication');
    expect(
      ENDPOINTS.submitApplication.body.parse(body).attachments,
    ).toHaveLength(1);
    expect(headers.Authorization).toBe(`Bearer ${token}`);
  });
});
