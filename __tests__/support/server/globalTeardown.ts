export default async function tearDownServer() {
  await globalThis.devServer.stopServer();
}
