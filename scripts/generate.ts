import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';

import { buildEditor } from './buildEditor';
import { bundleOpenApi } from './bundleOpenApi';

const contractPath = 'server/api/openapi.yaml';

function runCommand(command: string, ...commandArguments: string[]): void {
  execFileSync(command, commandArguments, { stdio: 'inherit' });
}

mkdirSync('server/internal/api', { recursive: true });
writeFileSync(contractPath, bundleOpenApi('server/api'));
runCommand(
  'go',
  ...['-C', 'server', 'tool', 'oapi-codegen'],
  ...['-config', 'api/oapi-codegen.yaml', 'api/openapi.yaml'],
);
runCommand(
  'openapi-typescript',
  contractPath,
  ...['--output', 'src/api/schema.gen.ts'],
  ...['--root-types', '--root-types-no-schema-prefix', '--default-non-nullable=false'],
);
buildEditor();
