// npm run dev [-- --reset]: prepares the database, then runs every development process.
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import testLogins from '../testLogins.json';
import {
  exitWithError,
  loadEnvironment,
  PYTHON_PATH,
  requireServerPackages,
  SERVER_DIRECTORY,
} from './environment';

const PORT_VARIABLES = [
  'API_PORT',
  'PREVIEW_PORT',
  'SMTP_PORT',
  'MAIL_INBOX_PORT',
  'METRO_PORT',
];
const POLL_INTERVAL_MS = 200;

const environment = loadEnvironment();

function requireFreePort(variable: string): Promise<void> {
  const port = Number(environment[variable]);
  return new Promise(resolve => {
    const server = createServer();
    server.on('error', () =>
      exitWithError(
        `Port ${port} is in use; stop its process or set ${variable}.`,
      ),
    );
    server.listen(port, '127.0.0.1', () => server.close(() => resolve()));
  });
}

async function waitUntilReady(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await sleep(POLL_INTERVAL_MS);
  }
}

function printAddresses(): void {
  const logins = testLogins.accounts.map(
    ({ role, email }) => `  ${email.padEnd(20)}${role}`,
  );
  console.log(`
Pacefolk is running. Ctrl-C stops it.
  Browser preview     http://localhost:${environment.PREVIEW_PORT}
  API                 http://localhost:${environment.API_PORT}/docs
  Sent mail           http://localhost:${environment.MAIL_INBOX_PORT}
  Metro               http://localhost:${environment.METRO_PORT}

Test logins (password: ${testLogins.password})
${logins.join('\n')}
`);
}

async function startDevelopment(): Promise<void> {
  requireServerPackages();
  await Promise.all(PORT_VARIABLES.map(requireFreePort));
  const preparation = spawnSync(
    PYTHON_PATH,
    ['-m', 'dev', 'prepare', ...process.argv.slice(2)],
    { cwd: SERVER_DIRECTORY, stdio: 'inherit' },
  );
  if (preparation.status !== 0) {
    process.exit(1);
  }

  const {
    API_HOST,
    API_PORT,
    PREVIEW_PORT,
    SMTP_PORT,
    MAIL_INBOX_PORT,
    METRO_PORT,
  } = environment;
  const { result } = concurrently(
    [
      {
        name: 'api',
        cwd: SERVER_DIRECTORY,
        command: `.venv/bin/python -m dev serve ${API_PORT} --host ${API_HOST}`,
      },
      {
        name: 'worker',
        cwd: SERVER_DIRECTORY,
        command: '.venv/bin/python -m dev worker',
      },
      {
        name: 'mail',
        command: `maildev --silent --ip 127.0.0.1 --smtp ${SMTP_PORT} --web ${MAIL_INBOX_PORT}`,
      },
      {
        name: 'metro',
        command: `react-native start --no-interactive --port ${METRO_PORT}`,
      },
      { name: 'preview', command: 'vite dev/web --logLevel warn' },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
  Promise.all([
    waitUntilReady(`http://127.0.0.1:${API_PORT}/ready`),
    waitUntilReady(`http://127.0.0.1:${PREVIEW_PORT}`),
  ]).then(printAddresses);
  await result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

startDevelopment();
