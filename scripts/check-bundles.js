// Exports the production bundles and fails when one contains a module from dev/ or test/.
const { execSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e)\//;
const MAX_ANDROID_BYTECODE_BYTES = 5_000_000;

// React Native ships the Hermes compiler for x86-64 only on Linux.
const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function findBundleFile(platform, isMatch) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return path.join(directory, fs.readdirSync(directory).find(isMatch));
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

execSync(
  `npx expo export --platform android --platform ios --source-maps ${hasBytecode ? '' : '--no-bytecode'}`,
  { stdio: 'inherit' },
);

for (const platform of ['android', 'ios']) {
  const mapFile = findBundleFile(platform, (name) => name.endsWith('.map'));
  const { sources } = JSON.parse(fs.readFileSync(mapFile, 'utf8'));
  if (!sources.some((source) => /^\/?src\/createApp\.tsx$/.test(source))) {
    reportFailure(`${mapFile} does not list src/createApp.tsx, so its paths cannot be checked.`);
  }
  for (const source of sources.filter((name) => FORBIDDEN_SOURCE.test(name))) {
    reportFailure(`The ${platform} bundle contains ${source}.`);
  }
}

if (hasBytecode) {
  const { size } = fs.statSync(findBundleFile('android', (name) => name.endsWith('.hbc')));
  console.log(`Android bytecode: ${size} bytes`);
  if (size > MAX_ANDROID_BYTECODE_BYTES) {
    reportFailure(`The Android bytecode exceeds ${MAX_ANDROID_BYTECODE_BYTES} bytes.`);
  }
}
