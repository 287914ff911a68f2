import { executeSql } from '../support/database';
import { device, launchAppAs } from '../support/device';
import { createMember } from '../support/factories';
import { waitUntilIdle } from '../support/network';
import { expectText, openTab, pressButton } from '../support/screen';
import { readStorage } from '../support/storage';

const RECORD_COUNT = 380;

beforeEach(async () => {
  const member = await createMember();
  await executeSql(
    `INSERT INTO cpd_records (
       id, user_id, title, activity_date, duration_minutes, is_participatory, learning, created_at
     )
     SELECT gen_random_uuid(), $1, 'Record ' || number, current_date - 1, 30, false, 'Learning',
       now() - make_interval(secs => number)
     FROM generate_series(1, $2::integer) number`,
    [member.id, RECORD_COUNT],
  );
  await launchAppAs(member);
  await openTab('Profile');
  await waitUntilIdle();
  await pressButton('CPD log');
  await expectText('Record 1');
  await waitUntilIdle();
});

test('a log of 380 records loads in three requests', () => {
  expect(device.network.listRequests(/^GET \/cpd-records(\?|$)/)).toHaveLength(3);
});

test('the newest 200 records are saved', async () => {
  expect((await readStorage()).match(/"Record \d+"/g)).toHaveLength(200);
});
