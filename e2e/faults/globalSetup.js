import startWorkerServers from '../../test/support/globalSetup';
import stopWorkerServers from '../../test/support/globalTeardown';

export default async function startServers({ workers }) {
  await startWorkerServers({ maxWorkers: workers });
  return stopWorkerServers;
}
