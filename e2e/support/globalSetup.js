import { startDevServer } from '../../test/support/devServer';
import { createSampleSessions } from './sessions';
import { API_URL } from './settings';

export default async function startApi() {
  const { stopServer } = await startDevServer({ port: new URL(API_URL).port, hasSampleData: true });
  await createSampleSessions();
  return stopServer;
}
