// Fails when server/openapi.json or the generated client differs from a fresh generation.
const { execSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const CLIENT_DIRECTORY = 'src/api/generated';
// Beside the real output, so that the generator resolves the same tsconfig.json.
const FRESH_DIRECTORY = '.cache/api-client';

function readDirectory(directory) {
  const files = fs.readdirSync(directory, { recursive: true }).filter((f) => f.endsWith('.ts'));
  return files.sort().map((file) => file + fs.readFileSync(path.join(directory, file), 'utf8'));
}

function reportStaleFile(name) {
  console.error(`${name} is stale. Run: npm run generate:api`);
  process.exit(1);
}

const document = execSync('poetry -C server run python -m chamak openapi', { encoding: 'utf8' });
if (document !== fs.readFileSync('server/openapi.json', 'utf8')) {
  reportStaleFile('server/openapi.json');
}

execSync(`npx openapi-ts --output ${FRESH_DIRECTORY}`);
if (readDirectory(FRESH_DIRECTORY).join() !== readDirectory(CLIENT_DIRECTORY).join()) {
  reportStaleFile(CLIENT_DIRECTORY);
}
