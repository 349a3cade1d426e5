import {BEIJING} from '../../dev/sampleData/regions';
import {importExamSlot} from '../../dev/seeding/examSlots';
import {importRows} from '../../dev/seeding/importRows';
import {createUser, generateDigits} from './factories';
import type {TestServer} from './testServer';

/** A slot at a site of its own. */
export async function createExamSlot(
  server: TestServer,
  {region = BEIJING, ...columns} = {},
) {
  const site = {
    code: `K${generateDigits(4)}`,
    region,
    name: '北苑考场',
    address: '北京市朝阳区示例路 18 号',
  };
  await importRows(server.getContext(), 'exam-sites', [site]);
  const row = {
    site_code: site.code,
    subject: 1,
    starts_at: '2027-01-20T09:00+08:00',
    capacity: 20,
    ...columns,
  };
  const {id, site_id: siteId} = await importExamSlot(server.getContext(), row);
  return {
    id,
    row,
    query: {siteId, subject: String(row.subject)},
    bookSeat: user => user.call('bookExam', {body: {slotId: id}}),
    countBookedSeats: async () =>
      (await server.db('exam_slots').where({id}).first()).booked,
  };
}

export async function createExamBooking(server: TestServer, columns = {}) {
  const user = await createUser(server);
  const slot = await createExamSlot(server, columns);
  const {body: booking} = await slot.bookSeat(user);
  const cancelBooking = (caller = user) =>
    caller.call('cancelExamBooking', {params: {id: booking.id}});
  return {user, slot, booking, cancelBooking};
}
