// `npm run dev`: prepares the database, then runs the API, Metro and the browser preview.
import concurrently from 'concurrently';

import { runEntryPoint } from '../server/src/startup';
import { getDevEnvironment } from './server/environment';
import { prepareDevDatabase } from './server/prepareDevDatabase';
import { TEST_LOGINS } from './testLogins';

await runEntryPoint(async () => {
  await prepareDevDatabase();

  const {
    HOST = '127.0.0.1',
    PORT,
    PREVIEW_PORT = '5173',
    METRO_PORT = '8081',
  } = getDevEnvironment();
  const apiUrl = `http://${HOST}:${PORT}`;
  const loginLines = Object.values(TEST_LOGINS).map(
    login => `  ${login.email.padEnd(30)}${login.description}`,
  );
  console.log(`
Browser preview  http://127.0.0.1:${PREVIEW_PORT}
API              ${apiUrl}
Metro            http://${HOST}:${METRO_PORT}

Test logins (one tap in the dev controls; sign-in codes are printed here):
${loginLines.join('\n')}
`);

  const { result } = concurrently(
    [
      { name: 'api', command: 'tsx watch --clear-screen=false dev/server/main.ts' },
      {
        name: 'metro',
        command: `react-native start --no-interactive --host ${HOST} --port ${METRO_PORT}`,
      },
      {
        name: 'preview',
        command: `vite --config dev/vite.config.ts --strictPort --port ${PREVIEW_PORT}`,
        env: { API_URL: apiUrl },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  // The command that failed has printed its own error.
  await result.catch(() => process.exit(1));
});
