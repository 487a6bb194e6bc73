const { fork } = require('node:child_process');

module.exports = async function startServer() {
  const serverProcess = fork(require.resolve('./serverMain.ts'), { execArgv: ['--import', 'tsx'] });
  const server = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (code) => reject(new Error(`the server exited with code ${code}`)));
  });
  process.env.TEST_SERVER = JSON.stringify(server);
  // The workers inherit this, so that the server's fixed time is the same date on every machine.
  process.env.TZ = 'UTC';
  globalThis.serverProcess = serverProcess;
};
