// Exports the production app for both platforms, and fails if a bundle contains a module from dev/ or test/.
const { execFileSync } = require('node:child_process');
const { readdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const outputDirectory = 'output/bundles';
const platforms = ['ios', 'android'];

// Expo ships no Hermes compiler for Linux on Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformFlags, ...bytecodeFlags, '--source-maps', '--output-dir', outputDirectory],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { MADANG_API_URL: 'https://api.example.test', ...process.env },
  },
);

for (const platform of platforms) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapPath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.map')),
  );
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const ownSources = sources.map((source) => source.replace(process.cwd(), '').replace(/^\//, ''));
  if (!ownSources.includes('lib/start-app.tsx'))
    throw new Error(`The ${platform} source map does not list lib/start-app.tsx`);
  const forbiddenSources = ownSources.filter((source) => /^(dev|test|e2e)\//.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB, none from dev/`);
}
