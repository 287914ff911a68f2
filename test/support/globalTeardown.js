module.exports = () => globalThis.stopWorkerServers();
