import {importEvidencePhotos} from '../../dev/seeding/evidencePhotos';
import {createDriver} from '../support/violationFactories';
import {expect, test} from './support/fixtures';

function getViewport(phone) {
  return phone.getByRole('img', 'Evidence photo 1');
}

async function measureZoom(phone) {
  const viewportBox = await getViewport(phone).boundingBox();
  const photoBox = await getViewport(phone).locator('> div').boundingBox();
  return photoBox.width / viewportBox.width;
}

function expectZoom(phone, expectedZoom: number) {
  return expect.poll(() => measureZoom(phone)).toBeCloseTo(expectedZoom);
}

/** Moves two touch points along the viewport's middle, through `offsetPairs` from its centre. */
async function moveTwoFingers(phone, offsetPairs: number[][]) {
  const {x, y, width, height} = await getViewport(phone).boundingBox();
  const session = await phone.page.context().newCDPSession(phone.page);
  for (const [index, offsets] of offsetPairs.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: x + width / 2 + offset,
        y: y + height / 2,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test.beforeEach(async ({server, phone}) => {
  const driver = await createDriver(server);
  await importEvidencePhotos(server.getContext(), [
    driver.violation.row.number,
  ]);
  await phone.signIn(driver);
  await phone.openTile('Violations');
  await phone.pressButton(/超过规定时速/);
  await phone.pressButton('View Evidence photo 1');
  await expectZoom(phone, 1);
});

test('buttons zoom a photo in and out', async ({phone}) => {
  await phone.pressButton('Zoom in');
  await expectZoom(phone, 2);
  await phone.auditScreen('photo-viewer-zoomed');
  await phone.pressButton('Zoom out');
  await expectZoom(phone, 1);
});

test('a double tap toggles the zoom', async ({phone}) => {
  await getViewport(phone).dblclick();
  await expectZoom(phone, 3);
  await getViewport(phone).dblclick();
  await expectZoom(phone, 1);
});

test('a pinch zooms up to the maximum', async ({phone}) => {
  await moveTwoFingers(
    phone,
    [10, 15, 20, 25, 30, 60, 100, 140, 180].map(offset => [-offset, offset]),
  );
  await expectZoom(phone, 4);
});
