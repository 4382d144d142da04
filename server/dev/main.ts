import { exitWithStartupFailure } from '../src/common/errors/startup-error.js';
import { getDevPorts } from './dev-ports.js';
import { getLanAddress } from './get-lan-address.js';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/test-logins.js';
import { startDevServer } from './start-dev-server.js';

async function bootstrap(): Promise<void> {
  const address = getLanAddress();
  const ports = getDevPorts(process.env);
  await startDevServer({ PUBLIC_URL: `http://${address}:${ports.api}`, ...process.env });

  const logins = Object.entries(TEST_LOGINS).map(
    ([role, { email }]) => `  ${role.padEnd(17)}${email}`,
  );
  console.log(`
Skiffbook is running.

  Phone            exp://${address}:8081
  Browser preview  http://localhost:8082
  Guest website    http://${address}:${ports.api}
  API              http://${address}:${ports.api}/api/v1
  Mail inbox       http://localhost:${ports.mailInbox}

Test logins, with the password ${TEST_PASSWORD}

${logins.join('\n')}
`);
}

await bootstrap().catch(exitWithStartupFailure);
