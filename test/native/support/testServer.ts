/** The `url` and the fixed `epochMs` of the server that startServer.js started. */
export const testServer = { ...JSON.parse(process.env.TEST_SERVER), fetch: globalThis.nodeFetch };
