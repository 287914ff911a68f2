const { createWriteStream } = require('node:fs');
const { mkdtemp, rm } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { startDevServer } = require('./devServer');

/** Starts one server for each Jest worker, so that each test can begin with an empty database. */
module.exports = async function startWorkerServers({ maxWorkers }) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'conferwell-test-'));
  const servers = await Promise.all(
    Array.from({ length: maxWorkers }, () => startDevServer({ hasSampleData: false })),
  );

  const workerServers = servers.map(({ apiUrl, databaseUrl, output }, index) => {
    const outputPath = path.join(outputDirectory, `server-${index}.log`);
    output.pipe(createWriteStream(outputPath));
    return { apiUrl, databaseUrl, outputPath };
  });
  process.env.WORKER_SERVERS = JSON.stringify(workerServers);
  // axios would otherwise send loopback requests to the shell's http_proxy.
  process.env.no_proxy = '*';

  globalThis.stopWorkerServers = async () => {
    await Promise.all(servers.map(({ stopServer }) => stopServer()));
    await rm(outputDirectory, { recursive: true });
  };
};
