import { createFakePushSender } from '../../dev/fake-push-sender.js';
import { waitForEmptyJobQueue } from './jobs.js';
import { setUpTestServer } from './server.js';

/** Like setUpTestServer, with a fake push sender. */
export function setUpPushServer() {
  const pushSender = createFakePushSender();
  setUpTestServer({ pushSender });

  /** Waits for the queued jobs, and returns the pushes sent since the previous call. */
  async function listSentPushes() {
    await waitForEmptyJobQueue();
    return pushSender.pushes.splice(0);
  }

  return { listSentPushes };
}
