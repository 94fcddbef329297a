// Starts the development server and the app. Ctrl-C stops both.
const { spawn } = require('node:child_process');
const { existsSync } = require('node:fs');
const { networkInterfaces } = require('node:os');

const { concurrently } = require('concurrently');

if (existsSync('.env')) process.loadEnvFile('.env');

const isPhone = process.argv.includes('--phone');
const port = process.env.PORT ?? '8080';

function findLanAddress() {
  const address = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!address)
    throw new Error('No IPv4 network interface was found; set MADANG_API_URL to the address of this computer.');
  return address.address;
}

const server = {
  name: 'server',
  command: 'go run ./dev',
  cwd: 'server',
  env: { PORT: port, ...(isPhone && { HOST: '0.0.0.0' }) },
};
const app = isPhone
  ? {
      command: 'expo start --dev-client',
      env: { MADANG_API_URL: process.env.MADANG_API_URL ?? `http://${findLanAddress()}:${port}` },
    }
  : { command: 'expo start --web dev', env: { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${port}`, BROWSER: 'none' } };

console.log('Compiling the server. The first build takes about two minutes.');
// Expo gets the terminal itself, so that it can print its QR code and read its keyboard commands.
concurrently([server, { name: 'app', ...app, raw: true }], {
  killOthersOn: ['failure', 'success'],
  spawn: (command, options) =>
    spawn(command, { ...options, shell: true, stdio: command === app.command ? 'inherit' : options.stdio }),
}).result.catch(() => {
  process.exitCode = 1;
});
