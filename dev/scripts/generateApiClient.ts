// npm run generate:api: exports server/openapi.json and generates src/api/generated.ts from it.
// With --check, it writes nothing and exits 1 if either file is out of date.
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import {
  exitWithError,
  REPOSITORY_ROOT,
  requireServerPackages,
  SERVER_DIRECTORY,
  STATE_DIRECTORY,
} from './environment';

const SCHEMA_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const CLIENT_PATH = path.join(REPOSITORY_ROOT, 'src/api/generated.ts');
const CLIENT_HEADER =
  '// Generated from server/openapi.json by npm run generate:api. Do not edit.\n';

async function generateClientSource(schemaFile: string): Promise<string> {
  const source = await generateEndpoints({
    schemaFile,
    apiFile: './baseApi',
    apiImport: 'baseApi',
    exportName: 'generatedApi',
    hooks: { queries: true, lazyQueries: true, mutations: true },
    tag: true,
    useUnknown: true,
    encodePathParams: true,
    // baseQuery sets the headers.
    endpointOverrides: [
      {
        pattern: /./,
        parameterFilter: (_name, parameter) => parameter.in !== 'header',
      },
    ],
  });
  return format(CLIENT_HEADER + source, {
    ...(await resolveConfig(CLIENT_PATH)),
    filepath: CLIENT_PATH,
  });
}

async function generateApiClient(): Promise<void> {
  requireServerPackages();
  mkdirSync(STATE_DIRECTORY, { recursive: true });
  const exportedSchemaPath = path.join(STATE_DIRECTORY, 'openapi.json');
  execFileSync(
    path.join(SERVER_DIRECTORY, '.venv/bin/pacefolk'),
    ['export-openapi', exportedSchemaPath],
    { stdio: 'inherit' },
  );

  const expectedContents = {
    [SCHEMA_PATH]: readFileSync(exportedSchemaPath, 'utf8'),
    [CLIENT_PATH]: await generateClientSource(exportedSchemaPath),
  };
  for (const [filePath, content] of Object.entries(expectedContents)) {
    if (!process.argv.includes('--check')) {
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      exitWithError(
        `${path.relative(REPOSITORY_ROOT, filePath)} is out of date; run npm run generate:api.`,
      );
    }
  }
}

generateApiClient();
