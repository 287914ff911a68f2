import { apiClient } from '../../api/http/client';
import { device, launchAppAs } from '../support/device';
import { openAppLink, tapPush } from '../support/deviceEvents';
import { createMember, createQuery, QUERY_TEXT } from '../support/factories';
import { fillNewQuery, launchAndOpenHubItem } from '../support/flows';
import { waitUntilIdle } from '../support/network';
import {
  expectControl,
  expectInputValue,
  expectText,
  getInput,
  openTab,
  pressButton,
  pressButtons,
} from '../support/screen';
import { pressWithHeldResponse } from '../support/writes';

const WRITE_PATTERN = /^(POST \/(queries|auth\/register)|PUT \/me\/password|PATCH \/me|DELETE .*)$/;

let member;

beforeEach(async () => {
  member = await createMember();
});

describe('a query whose request is in flight', () => {
  let releaseResponse;

  beforeEach(async () => {
    device.network.blockSockets();
    await launchAppAs(member);
    await fillNewQuery();
    releaseResponse = await pressWithHeldResponse('Post query', WRITE_PATTERN);
  });

  test('its form is locked', async () => {
    await expectControl('button', 'Discard draft', { disabled: true });

    expect(getInput('Your query').props.readOnly).toBe(true);
  });

  test('its form is locked when it is reopened', async () => {
    await pressButtons('Close', 'New query');

    await expectControl('button', 'Post query', { busy: true });
    expect(getInput('Your query').props.readOnly).toBe(true);
  });

  test('its success is reported without navigating the focused screen', async () => {
    const otherQuery = await createQuery({ body: 'Is 125 micrograms too much at an eGFR of 28?' });
    openAppLink(`conferwell://queries/${otherQuery.id}`);
    await expectText(otherQuery.body);

    releaseResponse();

    await expectText('Query posted');
    await waitUntilIdle();
    await expectText(otherQuery.body);
  });

  test('its failure is reported after the form has closed, and the draft is kept', async () => {
    await pressButton('Close');
    await expectControl('tab', 'Queries');
    device.network.rejectRequests(/^GET \/queries/);

    device.network.closeConnections();

    await expectText('Your last change may not have been saved');
    await pressButton('New query');
    await expectInputValue('Your query', QUERY_TEXT.body);
  });
});

describe('a deletion', () => {
  beforeEach(async () => {
    await launchAndOpenHubItem(member, { author: member });
    await pressButtons('Item options', 'Delete item');
    await expectText('Delete this item?');
  });

  test('its sheet cannot be closed while the request is in flight', async () => {
    await pressWithHeldResponse('Delete item', WRITE_PATTERN);

    await pressButton('Close');

    await expectControl('button', 'Cancel', { disabled: true });
  });

  test('its late success leaves New item open', async () => {
    const query = await createQuery();
    const releaseResponse = await pressWithHeldResponse('Delete item', WRITE_PATTERN);
    openAppLink(`conferwell://queries/${query.id}`);
    await expectText(query.body);
    tapPush({ targetType: 'user' });
    await openTab('Learning Hub');
    await pressButton('New item');

    releaseResponse();

    await expectText('Item deleted');
    await waitUntilIdle();
    await expectControl('button', 'Post item');
  });

  test('a programming error is shown and sent to the crash reporter', async () => {
    const error = new TypeError('path is undefined');
    const { captureError } = device.services.crashReporter;
    captureError.mockImplementation(() => {});
    jest.spyOn(apiClient, 'delete').mockRejectedValueOnce(error);

    await pressButton('Delete item');

    await expectText(/^Something went wrong/);
    expect(captureError).toHaveBeenCalledWith(error);
  });
});
