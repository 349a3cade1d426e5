import {formatPlateNumber} from '@lutong/contract';
import {buildPerson, importVehicle} from '../support/factories';
import {
  createBuyer,
  createPlateHolder,
  importPlateSeries,
  listNumbers,
} from '../support/plateFactories';
import {expect, test} from './support/fixtures';

async function showNumbers(phone, {lookup}) {
  await phone.getField('Invoice number').fill(lookup.invoiceNumber);
  await phone.getField('VIN').fill(lookup.vin);
  await phone.pressButton('Show numbers');
  await expect(phone.getByRole('radio')).toHaveCount(5);
}

test.beforeEach(({server}) => importPlateSeries(server));

test('acceptance check 8: plate pick', async ({server, phone}) => {
  const buyer = await createBuyer(server);
  await phone.signIn(buyer);
  await phone.openTile('Plate pick');
  await showNumbers(phone, buyer);
  await phone.pressButton('Refresh');
  await expect(phone.getText('9 refreshes left today')).toBeVisible();
  const [number] = listNumbers(await buyer.getPick());
  await phone.chooseOption(formatPlateNumber(number));
  await phone.auditScreen('plate-candidates');
  await phone.pressButton('Hold this plate');
  await phone.confirmDialog('Hold');

  await expect(
    phone.getText('The plate is held for your vehicle'),
  ).toBeVisible();
  await expect(phone.getText('Held until 7 Feb 2027, 10:00')).toBeVisible();
  expect(await server.db('plate_candidates').select('number', 'state')).toEqual(
    [{number, state: 'held'}],
  );
  await phone.auditScreen('plate-held');
  await phone.pressButton('Done');
  await expect(phone.getText(`Hello, ${buyer.name}`)).toBeVisible();
});

test('a custom pattern replaces the candidates with its matches', async ({
  server,
  phone,
}) => {
  const buyer = await createBuyer(server);
  await phone.signIn(buyer);
  await phone.openTile('Plate pick');
  await showNumbers(phone, buyer);
  await phone.getField('Custom pattern').fill('？？888');
  await phone.pressButton('Find matching numbers');

  await expect(phone.getByRole('radio')).toHaveCount(1);
  await expect(phone.getByRole('radio', '京N·6K888')).toBeVisible();
  await phone.auditScreen('plate-pattern');
});

test('a holder whose number went to another vehicle is told why', async ({
  server,
  phone,
}) => {
  const {buyer, hold} = await createPlateHolder(server);
  await importVehicle(server, buildPerson(), {plate_number: hold.number});
  await phone.signIn(buyer);
  await phone.openTab('Reminders');
  await phone.pressButton(/Your hold on 京N·6K\d{3} ended early/);

  await expect(
    phone.getText(/^The registry gave this number to another vehicle/),
  ).toBeInViewport();
  await phone.auditScreen('plate-pick');
});
