// Builds the JavaScript of the phone apps, which needs neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const CODEGEN_DIRECTORY = 'build/codegen';
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
const FORBIDDEN_RELEASE_SOURCE = /^(dev|test|server|node_modules\/zod)\//;
const MAX_ANDROID_BUNDLE_BYTES = 4_775_795;

/** Returns the bundle's path. */
function buildBundle(platform: string, variant: 'release' | 'debug'): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.${variant}.js`);
  const variantOptions =
    variant === 'release'
      ? ['--entry-file=index.js', '--dev=false', '--minify=true']
      : ['--entry-file=dev/app/phone.tsx', '--dev=true'];
  execFileSync('react-native', [
    'bundle',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    ...variantOptions,
  ]);
  return bundlePath;
}

function assertReleaseSources(bundlePath: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const forbiddenSource = sources.find(source =>
    FORBIDDEN_RELEASE_SOURCE.test(path.relative('.', source)),
  );
  if (forbiddenSource) {
    throw new Error(`${bundlePath} must not contain ${forbiddenSource}`);
  }
}

execFileSync('react-native', ['codegen', '--platform=all', `--outputPath=${CODEGEN_DIRECTORY}`]);
console.log(`Generated the TurboModule interfaces in ${CODEGEN_DIRECTORY}`);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle(platform, 'release');
  assertReleaseSources(bundlePath);
  const bundleBytes = statSync(bundlePath).size;
  if (platform === 'android' && bundleBytes > MAX_ANDROID_BUNDLE_BYTES) {
    throw new Error(
      `${bundlePath} has ${bundleBytes} bytes; the limit is ${MAX_ANDROID_BUNDLE_BYTES}`,
    );
  }
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  console.log(`Built and compiled ${bundlePath} (${bundleBytes} bytes)`);
}
console.log(`Built ${buildBundle('android', 'debug')}`);
