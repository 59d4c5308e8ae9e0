// Checks what can be checked of a phone release without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'build/release-check';
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
const FORBIDDEN_DIRECTORIES = ['dev/', 'node_modules/react-native-web/', 'node_modules/react-dom/'];
const TEST_LOGIN_DOMAIN = 'northgate.example';

function runReactNative(...args) {
  return execFileSync('node_modules/.bin/react-native', args, {
    encoding: 'utf8',
    env: { API_URL: 'https://fax.example.com', ...process.env },
  });
}

function checkAutolinking() {
  const config = JSON.parse(runReactNative('config'));
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const nativeLibraries = Object.keys(dependencies).filter(name =>
    readdirSync(`node_modules/${name}`).some(fileName => fileName.endsWith('.podspec')),
  );
  for (const platform of PLATFORMS) {
    const unlinkedLibraries = nativeLibraries.filter(
      name => name !== 'react-native' && !config.dependencies[name]?.platforms[platform],
    );
    assert.deepEqual(unlinkedLibraries, [], `Libraries are not autolinked on ${platform}`);
  }
  const { android } = config.dependencies['react-native-notifications'].platforms;
  assert.doesNotMatch(android.packageInstance, /reactNativeHost/);
  console.log(`Autolinking: ${Object.keys(config.dependencies).length} libraries`);
}

function checkCodegen(platform) {
  const outputPath = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
  runReactNative('codegen', '--platform', platform, '--outputPath', outputPath);
  assert.ok(existsSync(outputPath), `Codegen wrote nothing to ${outputPath}`);
}

function checkBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  );

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source => path.relative('.', source));
  assert.ok(modulePaths.includes('src/App.tsx'), `${bundlePath}.map does not list src/App.tsx`);
  const forbiddenPaths = modulePaths.filter(modulePath =>
    FORBIDDEN_DIRECTORIES.some(directory => modulePath.startsWith(directory)),
  );
  assert.deepEqual(forbiddenPaths, [], `${bundlePath} contains development modules`);
  assert.ok(
    !readFileSync(bundlePath, 'utf8').includes(TEST_LOGIN_DOMAIN),
    `${bundlePath} contains an address at ${TEST_LOGIN_DOMAIN}`,
  );

  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${modulePaths.length} modules, ${megabytes} MB of Hermes bytecode`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
for (const platform of PLATFORMS) {
  checkCodegen(platform);
  checkBundle(platform);
}
