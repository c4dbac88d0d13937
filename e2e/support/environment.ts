import { loadEnvironment } from '../../dev/scripts/environment';

const PORT_OFFSET = 100;

const development = loadEnvironment();
const databaseUrl = new URL(development.DATABASE_URL);
databaseUrl.pathname += '_e2e';

function offsetPort(variable: string) {
  return String(Number(development[variable]) + PORT_OFFSET);
}

/** Its own database, Redis key space, ports and media, so tests can run beside npm run dev. */
export const E2E_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  REDIS_KEY_PREFIX: `${development.REDIS_KEY_PREFIX}e2e:`,
  MEDIA_DIRECTORY: '../.dev/e2e-media',
  API_PORT: offsetPort('API_PORT'),
  PREVIEW_PORT: offsetPort('PREVIEW_PORT'),
  SMTP_HOST: '127.0.0.1',
  SMTP_PORT: offsetPort('SMTP_PORT'),
  MAIL_INBOX_PORT: offsetPort('MAIL_INBOX_PORT'),
};

export const API_URL = `http://127.0.0.1:${E2E_ENVIRONMENT.API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${E2E_ENVIRONMENT.PREVIEW_PORT}`;
export const MAIL_INBOX_URL = `http://127.0.0.1:${E2E_ENVIRONMENT.MAIL_INBOX_PORT}`;
