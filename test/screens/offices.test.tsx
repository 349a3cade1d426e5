import {AppState} from 'react-native';
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {CALENDAR_2027} from '../../dev/sampleData/holidays';
import {createMemoryBackend} from './support/memoryBackend';
import {LICENCE, USER} from './support/records';
import {
  advanceTime,
  fillField,
  launchApp,
  launchSignedIn,
  pressButton,
  pressByRole,
} from './support/renderApp';
import {OFFICE} from './support/responders/offices';
import {createScriptedDevice} from './support/scriptedDevice';

const OFFICES = [
  {...OFFICE, name: 'Central'},
  {
    ...OFFICE,
    id: 'airport',
    name: 'Airport',
    lat: 40.07,
    lng: 116.6,
    businessTypes: ['exams'],
  },
  {
    ...OFFICE,
    id: 'bund',
    name: 'Bund',
    region: '310000',
    lat: 31.24,
    lng: 121.49,
  },
];
const OFFICE_NAME = /^(Central|Airport|Bund)$/;
const CENTRAL_POSITION = {lat: 39.92371, lng: 116.41148};
const AIRPORT_POSITION = {lat: 40.06, lng: 116.59};

function setPosition(device, wgs84) {
  device.permissions.checkPermission.mockResolvedValue('granted');
  device.location.getPosition.mockResolvedValue({
    status: 'located',
    wgs84,
    accuracyMeters: 15,
  });
  return device;
}

const createLocatedDevice = (wgs84 = CENTRAL_POSITION) =>
  setPosition(createScriptedDevice(), wgs84);

async function openLocations(device = createScriptedDevice(), records = {}) {
  const backend = createMemoryBackend({
    offices: OFFICES,
    calendar: CALENDAR_2027,
    ...records,
  });
  const app = await launchApp({backend, device});
  await pressButton(/Find an office/);
  return app;
}

async function restartOffline(app) {
  await app.setOnline(false);
  await launchApp(app);
  await pressButton(/Find an office/);
}

/** In rank order: the list recycles rows, so tree order differs from screen order. */
function listOfficeNames() {
  const readText = (card, pattern) =>
    within(card).getByText(pattern).props.children;
  return screen
    .getAllByRole('radio', {name: OFFICE_NAME})
    .sort(
      (first, second) => readText(first, /^\d+$/) - readText(second, /^\d+$/),
    )
    .map(card => readText(card, OFFICE_NAME));
}

/** The sheet renders last, so its option is the last of that name. */
async function chooseFilter(filterName, option) {
  await pressButton(filterName);
  fireEvent.press(screen.getAllByText(option).at(-1));
  await advanceTime();
}

function getClockOffset(beijingTime) {
  return Date.parse(`${beijingTime}+08:00`) - Date.now();
}

describe('position', () => {
  test('the list does not wait for a fix', async () => {
    const device = createLocatedDevice();
    device.location.getPosition.mockReturnValue(new Promise(() => {}));
    await openLocations(device);
    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
    expect(listOfficeNames()).toEqual(['Airport', 'Central', 'Bund']);
  });

  test('the system prompt follows the reason and a press', async () => {
    const {device} = await openLocations();
    expect(device.permissions.requestPermission).not.toHaveBeenCalled();
    await pressButton('Use my location');
    expect(device.permissions.requestPermission).toHaveBeenCalledWith(
      'location',
    );
  });

  test('a phone with location off is offered its switch', async () => {
    const device = createLocatedDevice();
    device.location.getPosition.mockResolvedValue({status: 'disabled'});
    await openLocations(device);
    await pressButton('Turn on location');
    expect(device.location.openLocationSettings).toHaveBeenCalled();
  });

  test('a timeout shows no distances until a retry succeeds', async () => {
    const device = createLocatedDevice();
    device.location.getPosition.mockResolvedValueOnce({status: 'timeout'});
    await openLocations(device);
    expect(screen.queryByText(/\d k?m$/)).toBeNull();
    await pressButton('Try again');
    // Without the conversion to GCJ-02, this would be 1 km.
    expect(screen.getByText('580 m')).toBeOnTheScreen();
  });

  test('permission granted in Settings applies on return', async () => {
    const device = createLocatedDevice();
    device.permissions.checkPermission.mockResolvedValueOnce('blocked');
    AppState.addEventListener.mockClear();
    await openLocations(device);
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('active'),
      ),
    );
    await advanceTime();
    expect(listOfficeNames()).toEqual(['Central', 'Airport', 'Bund']);
  });

  test('only a rounded position is sent', async () => {
    const {backend} = await openLocations(createLocatedDevice());
    expect(
      backend
        .listRequests('listLocations')
        .flatMap(({query}) => query.near ?? []),
    ).toEqual(['39.93,116.42']);
  });

  test('neither the position nor the order by distance is stored', async () => {
    const snapshots = [];
    for (const position of [CENTRAL_POSITION, AIRPORT_POSITION]) {
      const {device, unmount} = await openLocations(
        createLocatedDevice(position),
      );
      await advanceTime();
      snapshots.push(
        [...device.storedItems.values()].join().replace(/\d{13}/g, 'time'),
      );
      unmount();
    }
    expect(snapshots[0]).toContain('Airport');
    expect(snapshots[0]).toBe(snapshots[1]);
  });

  test.each([
    ['abroad', {lat: 51.5, lng: -0.13}],
    ['far from every office', {lat: 43.8, lng: 87.6}],
  ])('a user %s sees their own region first', async (_name, position) => {
    await launchSignedIn(
      {offices: OFFICES, user: {...USER, homeRegion: '310000'}},
      createLocatedDevice(position),
    );
    await pressButton(/Locations/);
    expect(listOfficeNames()).toEqual(['Bund', 'Airport', 'Central']);
    expect(screen.getByText(/^No office is near you/)).toBeOnTheScreen();
  });
});

describe('hours', () => {
  const openAt = time =>
    openLocations(undefined, {
      offices: [OFFICE],
      clockOffsetMs: getClockOffset(time),
    });

  test.each([
    ['2027-01-08T08:00', 'Closed, opens at 09:00'],
    ['2027-01-08T12:10', 'Lunch break until 13:30'],
    ['2027-01-08T16:35', 'Open, closes in 25 min'],
    ['2027-01-11T18:00', 'Closed, opens tomorrow at 09:00'],
    ['2027-02-08T10:00', 'Closed for Spring Festival, opens Sun 14 Feb'],
    ['2028-01-04T10:00', 'Holiday hours for 2028 are unconfirmed'],
  ])('at %s on the server, a card says "%s"', async (time, expected) => {
    await openAt(time);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('with none open now, the earliest day is offered', async () => {
    await openAt('2027-01-08T17:30');
    await chooseFilter('Day', 'Open now');
    await pressButton('Show Mon 11 Jan');
    expect(screen.getByText(OFFICE.name)).toBeOnTheScreen();
  });

  test('a transfer that is not recorded leads to the offices for vehicles', async () => {
    const {backend} = await launchSignedIn();
    backend.refuseEndpoint('linkVehicle', 'vehicle_not_owned');
    await pressButton('Link a vehicle');
    await fillField('Plate number', 'A12345');
    await fillField('Last 6 characters of the VIN', '204518');
    await pressButton('Link vehicle');
    await pressButton('Find an office');
    expect(backend.listRequests('listLocations')[0].query).toMatchObject({
      business: 'vehicles',
      region: USER.homeRegion,
    });
  });

  test("no date left to defer to leads to the offices of the licence's region", async () => {
    const {backend} = await launchSignedIn({
      licence: {...LICENCE, validUntil: '2023-01-01', issueRegion: '310000'},
    });
    await pressButton(/Deferrals/);
    await pressButton('Find an office');
    expect(backend.listRequests('listLocations')[0].query).toMatchObject({
      business: 'licence',
      region: '310000',
    });
  });

  test('a refusal with a due date shows the last open day', async () => {
    await launchSignedIn({
      licence: {...LICENCE, validUntil: '2027-02-12'},
      regionsEnabled: false,
      calendar: CALENDAR_2027,
    });
    await pressButton(/Deferrals/);
    await pressButton('Find an office');
    expect(
      screen.getByText('Last open day by 12 Feb 2027: Thu 4 Feb'),
    ).toBeOnTheScreen();
  });
});

describe('after an offline restart', () => {
  test('the order follows the new position', async () => {
    const app = await openLocations(createLocatedDevice());
    setPosition(app.device, AIRPORT_POSITION);
    await restartOffline(app);
    expect(listOfficeNames()).toEqual(['Airport', 'Central', 'Bund']);
  });

  test('hours follow the clock', async () => {
    const app = await openLocations(undefined, {offices: [OFFICE]});
    jest.setSystemTime(Date.parse('2027-02-09T10:00+08:00'));
    await restartOffline(app);
    expect(screen.getByText(/^Closed for Spring Festival/)).toBeOnTheScreen();
  });

  test('a filter that was never requested works', async () => {
    await restartOffline(await openLocations());
    await chooseFilter('Business', 'Exams');
    expect(listOfficeNames()).toEqual(['Airport']);
  });

  test('a filter used last does not narrow the saved list', async () => {
    const app = await openLocations();
    await chooseFilter('Business', 'Exams');
    await restartOffline(app);
    expect(listOfficeNames()).toHaveLength(3);
  });

  test('a region that was never loaded says so', async () => {
    await restartOffline(await openLocations());
    await chooseFilter('Region', 'Hainan');
    expect(screen.getByText('Not loaded yet')).toBeOnTheScreen();
  });

  test('a long list keeps its nearest offices within the storage limit', async () => {
    const distant = Array.from({length: 1000}, (_value, index) => ({
      ...OFFICES[1],
      id: `office-${index}`,
    }));
    const app = await openLocations(createLocatedDevice(), {
      offices: [...distant, {...OFFICES[0], id: 'z'}],
    });
    await restartOffline(app);
    expect(listOfficeNames()[0]).toBe('Central');
    expect([...app.device.storedItems.values()].join().length).toBeLessThan(
      200_000,
    );
  });

  test('an office that was never opened can be called', async () => {
    const app = await openLocations();
    await restartOffline(app);
    await pressButton('Details of Bund');
    await pressButton(/Call/);
    expect(app.device.links.openUrl).toHaveBeenCalledWith('tel:01000000101');
  });
});

describe("the phone's map", () => {
  async function openWithMap() {
    const MarkerMap = jest.fn(() => null);
    await openLocations({...createLocatedDevice(), MarkerMap});
    return () => MarkerMap.mock.lastCall[0];
  }

  test('selects the card of a pressed marker', async () => {
    const getMapProps = await openWithMap();
    act(() => getMapProps().onSelectMarker('airport'));
    await advanceTime();
    expect(screen.getByRole('radio', {name: /Airport/})).toBeChecked();
  });

  test('shows the marker of a pressed card', async () => {
    const getMapProps = await openWithMap();
    fireEvent.press(screen.getByText('Bund'));
    expect(getMapProps()).toMatchObject({
      selectedMarkerId: 'bund',
      markers: [{id: 'bund'}],
    });
  });

  test('gives way to the plot when it does not load', async () => {
    const getMapProps = await openWithMap();
    expect(screen.queryByLabelText(/^Map of offices/)).toBeNull();
    act(() => getMapProps().onUnavailable());
    expect(screen.getByLabelText(/^Map of offices/)).toBeOnTheScreen();
  });
});

describe('Navigate', () => {
  async function openNavigateSheet() {
    const app = await openLocations();
    app.device.links.canOpenUrl.mockResolvedValue(true);
    await pressButton('Navigate to Central');
    return app;
  }

  test('remembers the app and the mode', async () => {
    const app = await openNavigateSheet();
    await pressByRole('radio', 'Tencent Maps');
    await pressByRole('radio', 'Walk');
    await restartOffline(app);
    await pressButton('Navigate to Bund');
    await pressButton('Open Tencent Maps');
    expect(app.device.links.openUrl).toHaveBeenCalledWith(
      expect.stringMatching(/^qqmap:.*type=walk.*to=Bund/),
    );
  });

  test('drives when the app lacks the remembered mode', async () => {
    const {device} = await openNavigateSheet();
    await pressByRole('radio', 'Transit');
    await pressByRole('radio', 'Google Maps');
    await pressButton('Open Google Maps');
    expect(device.links.openUrl).toHaveBeenCalledWith(
      expect.stringMatching(/mode=d$/),
    );
  });

  test('offers the address when the app does not open', async () => {
    const {device} = await openNavigateSheet();
    device.links.openUrl.mockResolvedValue(false);
    await pressButton('Open Amap');
    await pressButton('Share');
    expect(device.links.shareText).toHaveBeenCalledWith(
      `Central\n${OFFICE.address}`,
    );
  });
});
