import { serveUntilSignal } from '../../server/src/serve';
import { runEntryPoint } from '../../server/src/startup';
import { buildDevServer } from './buildDevServer';
import { createDevContext } from './devContext';
import { FakeMailer } from './FakeMailer';
import { FakePushSender } from './FakePushSender';
import { prepareDevDatabase } from './prepareDevDatabase';
import { loadStoredSubscriptions } from './store/storeActions';

await runEntryPoint(async () => {
  await prepareDevDatabase();
  const context = {
    ...(await createDevContext()),
    mailer: new FakeMailer(mail => console.log(`Mail to ${mail.to}: ${mail.subject}`)),
    pushSender: new FakePushSender(push => console.log(`Push: ${push.title}: ${push.body}`)),
  };
  await loadStoredSubscriptions(context);
  const url = await serveUntilSignal(await buildDevServer(context), context);
  console.log(`API listening at ${url}`);
});
