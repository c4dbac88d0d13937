import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');
export const STATE_DIRECTORY = path.join(REPOSITORY_ROOT, '.dev');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export function exitWithError(message: string): never {
  console.error(`Error: ${message}`);
  process.exit(1);
}

export function requireServerPackages(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/pacefolk'))) {
    exitWithError(
      "The server's packages are missing; run the README's first command.",
    );
  }
}

function readOrCreateSecretKey(): string {
  const keyPath = path.join(STATE_DIRECTORY, 'secret-key');
  if (!existsSync(keyPath)) {
    writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(keyPath, 'utf8');
}

/** Fills process.env from .env, then from .env.example. Variables that are set stay unchanged. */
export function loadEnvironment(): Record<string, string> {
  mkdirSync(STATE_DIRECTORY, { recursive: true });
  ['.env', '.env.example']
    .map(fileName => path.join(REPOSITORY_ROOT, fileName))
    .filter(existsSync)
    .forEach(filePath => process.loadEnvFile(filePath));
  process.env.SECRET_KEY ||= readOrCreateSecretKey();
  return process.env as Record<string, string>;
}
