import {SHANGHAI, SHENZHEN} from '../../dev/sampleData/regions';
import {importRows} from '../../dev/seeding/importRows';
import {createDeferralApplicant} from '../support/applicationFactories';
import {createUser} from '../support/factories';
import {buildOffice} from '../support/officeFactories';
import {setUpServer} from './support/setUpServer';

const GUANGZHOU = '440100';
const server = setUpServer();

test('counts the active offices of the home province', async () => {
  await importRows(server.getContext(), 'offices', [
    buildOffice({region: SHENZHEN}),
    buildOffice({region: GUANGZHOU}),
    buildOffice({region: SHENZHEN, status: 'closed'}),
    buildOffice({region: SHANGHAI}),
  ]);
  const user = await createUser(server, {homeRegion: SHENZHEN});
  expect((await user.call('getHome')).body.officeCount).toBe(2);
});

test('lists an open deferral request with its kind', async () => {
  const applicant = await createDeferralApplicant(server);
  const {id} = (await applicant.submit()).body;
  expect((await applicant.call('getHome')).body.openBusiness.deferrals).toEqual(
    [{id, kind: 'defer_renewal'}],
  );
});
