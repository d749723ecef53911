// Starts Metro for the dev entry, and tells the app which port the API uses.
const { spawn } = require('node:child_process');

const metroPort = process.env.METRO_PORT ?? '8081';
const options = process.argv.slice(2);
const target = options.includes('--dev-client') ? [] : ['--go'];

console.log(`Browser preview: http://localhost:${metroPort}`);

const metro = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', __dirname, '--port', metroPort, ...target, ...options],
  {
    stdio: 'inherit',
    env: {
      // Offline, Expo asks for no account and makes no request of its own.
      EXPO_OFFLINE: '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: process.env.PORT ?? '8000',
    },
  },
);
metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
