const { fork } = require('node:child_process');

module.exports = async function startServer() {
  const serverProcess = fork(require.resolve('./serverMain.ts'), { execArgv: ['--import', 'tsx'] });
  const server = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (code) => reject(new Error(`the server exited with code ${code}`)));
  });
  process.env.TEST_SERVER = JSON.stringify(server);
  globalThis.serverProcess = serverProcess;
};
