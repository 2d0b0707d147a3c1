// The real server for one screen test file. The parent process calls the fixtures over IPC.
import * as fixtures from '../server/fixtures';
import { startTestServer, stopTestServer } from '../server/testServer';

const url = await startTestServer();

process.on('message', async ({ callId, name, args }) => {
  try {
    process.send({ callId, result: await fixtures[name](...args) });
  } catch (error) {
    process.send({ callId, failure: error.stack });
  }
});
process.on('disconnect', stopTestServer);
process.send({ url });
