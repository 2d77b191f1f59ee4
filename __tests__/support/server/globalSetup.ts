import { startDevServer, type DevServer } from '../../../dev/server/startDevServer';

declare global {
  var devServer: DevServer;
}

export default async function setUpServer() {
  globalThis.devServer = await startDevServer();
  process.env.TEST_API_URL = globalThis.devServer.apiUrl;
}
