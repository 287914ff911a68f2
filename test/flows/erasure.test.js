import { device, launchAppAs } from '../support/device';
import {
  createMember,
  createModerator,
  createQuery,
  createReport,
  eraseContent,
  removeContent,
  REPLY_BODY,
} from '../support/factories';
import { openNotifications, openQuery } from '../support/flows';
import { launchModeration } from '../support/moderation';
import { waitUntilIdle, waitUntilSynchronized } from '../support/network';
import { expectControl, expectNoText, expectText, pressButton, typeText } from '../support/screen';
import { readStorage } from '../support/storage';
import { sendRequest } from '../support/workerServer';
import { pressWithHeldResponse } from '../support/writes';

let author;
let query;

beforeEach(async () => {
  author = await createMember();
  query = await createQuery({ author });
});

test('erasing a removed query deletes its title from a notification', async () => {
  await removeContent({ targetType: 'query', targetId: query.id });
  await launchAppAs(author);
  await openNotifications();
  await expectText(query.title);
  await waitUntilSynchronized();

  await eraseContent({ targetType: 'query', targetId: query.id });

  await expectNoText(query.title);
});

test('a reopened Reports queue does not show erased text while it loads', async () => {
  await createReport({ targetType: 'query', targetId: query.id });
  await launchModeration(await createModerator(), 'Reports');
  await expectText(query.body);
  await pressButton('Back');
  await eraseContent({ targetType: 'query', targetId: query.id });
  await waitUntilIdle();
  device.network.holdResponses(/^GET \/moderation\/reports/);

  await pressButton('Reports');

  await expectControl('progressbar', 'Loading');
  await expectNoText(query.body);
});

test('a late response does not restore a reply that has been erased', async () => {
  await launchAppAs(author);
  await openQuery(query);
  await waitUntilSynchronized();
  await typeText('Your reply', REPLY_BODY);
  const releaseResponse = await pressWithHeldResponse('Send reply', /^POST .*replies/);
  await expectText(REPLY_BODY);
  const { items } = await sendRequest(author, 'GET /me/replies');
  await eraseContent({ targetType: 'reply', targetId: items[0].id });
  await expectNoText(REPLY_BODY);
  device.network.rejectRequests(/^GET .*replies/);

  releaseResponse();

  await waitUntilIdle();
  expect(await readStorage()).not.toContain(REPLY_BODY);
});
