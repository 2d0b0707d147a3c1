// Checks the parts of android/ and ios/ that need no SDK.
import { execFileSync, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { APP_URL_SCHEME, WEB_LINK_PREFIX } from '@sidefoot/api-contract';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import plist from 'plist';
import { describe, expect, it, onTestFinished } from 'vitest';
import xcode from 'xcode';

import packageJson from '../package.json';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const { dependencies: libraries } = JSON.parse(
  execFileSync('node_modules/.bin/react-native', ['config'], { encoding: 'utf8' }),
);

function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(directory, { recursive: true })
    .map(name => path.join(directory, name))
    .filter(filePath => pattern.test(filePath));
}

function listElements(filePath: string, tagName: string) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const document = parser.parseFromString(readFileSync(filePath, 'utf8'), 'text/xml');
  return [...document.getElementsByTagName(tagName)].map(({ attributes }) =>
    Object.fromEntries([...attributes].map(({ localName, value }) => [localName, value])),
  );
}

function readPlist(name: string) {
  return plist.parse(readFileSync(`ios/Sidefoot/${name}`, 'utf8'));
}

it.each([
  ...listFiles('android/app/src', /\.xml$/),
  ...listFiles('ios/Sidefoot', /\.(plist|entitlements|xcprivacy|storyboard)$/),
  ...listFiles('ios/Sidefoot.xcodeproj/xcshareddata', /\.xcscheme$/),
])('%s is well-formed XML', filePath => {
  expect(listElements(filePath, '*')).not.toEqual([]);
});

it.each([
  ['ios', []],
  ['android', ['@invertase/react-native-apple-authentication']],
])('autolinks every native library on %s, except %j', (platform, expectedNames) => {
  const unlinkedNames = Object.keys(packageJson.dependencies)
    .filter(name => name !== 'react-native')
    .filter(name => readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')))
    .filter(name => !libraries[name]?.platforms[platform]);

  expect(unlinkedNames).toEqual(expectedNames);
});

it.each([
  ['android/app/build.gradle', /(?<=versionName ")[\d.]+/g],
  ['ios/Sidefoot.xcodeproj/project.pbxproj', /(?<=MARKETING_VERSION = )[\d.]+/g],
])('%s has the version of package.json', (filePath, pattern) => {
  expect(new Set(readFileSync(filePath, 'utf8').match(pattern))).toEqual(
    new Set([packageJson.version]),
  );
});

describe('the Android manifest', () => {
  const permissionNames = listElements(MANIFEST_PATH, 'uses-permission').map(({ name }) => name);

  it('asks for coarse location only', () => {
    expect(permissionNames.filter(name => name.includes('LOCATION'))).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
  });

  it("declares or removes each permission in the libraries' source manifests", () => {
    const libraryPermissionNames = Object.values(libraries)
      .map(({ platforms }) => `${platforms.android?.sourceDir}/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap(filePath => listElements(filePath, 'uses-permission'))
      .map(({ name }) => name);

    expect(libraryPermissionNames).not.toEqual([]);
    expect(permissionNames).toEqual(expect.arrayContaining(libraryPermissionNames));
  });

  it('disables backups, whatever a library declares', () => {
    expect(listElements(MANIFEST_PATH, 'application')).toMatchObject([
      { allowBackup: 'false', replace: 'android:allowBackup' },
    ]);
  });

  it('opens the links that the server shares', () => {
    expect(listElements(MANIFEST_PATH, 'data')).toMatchObject([
      { scheme: APP_URL_SCHEME },
      { scheme: 'https', pathPrefix: `${WEB_LINK_PREFIX}/` },
    ]);
  });
});

describe('the Xcode project', () => {
  const project = xcode.project('ios/Sidefoot.xcodeproj/project.pbxproj').parseSync();
  const targetId = project.getFirstTarget().uuid;

  function listPhaseFiles({ files }) {
    return files
      .map(({ value }) => project.pbxBuildFileSection()[value].fileRef)
      .map(fileId => `ios/${project.pbxFileReferenceSection()[fileId].path}`)
      .sort();
  }

  it('compiles every native source file', () => {
    expect(listPhaseFiles(project.pbxSourcesBuildPhaseObj(targetId))).toEqual(
      listFiles('ios/Sidefoot', /\.(swift|mm?)$/).sort(),
    );
  });

  it('copies every resource', () => {
    expect(listPhaseFiles(project.pbxResourcesBuildPhaseObj(targetId))).toEqual(
      listFiles('ios/Sidefoot', /\.(storyboard|xcassets|xcprivacy)$/).sort(),
    );
  });

  it.each(readdirSync('src/data/native/specs'))('has a registered class for %s', fileName => {
    const moduleName = path.basename(fileName, '.ts');
    const className = packageJson.codegenConfig.ios.modulesProvider[moduleName];

    expect(readFileSync(`ios/Sidefoot/${className}.mm`, 'utf8')).toContain(`<${moduleName}Spec>`);
  });
});

describe('the iOS property lists', () => {
  it('allow no cleartext traffic', () => {
    expect(readPlist('Info.plist').NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('open the links that the server shares', () => {
    expect(readPlist('Info.plist').CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
      APP_URL_SCHEME,
    ]);
    expect(readPlist('Sidefoot.entitlements')['com.apple.developer.associated-domains']).toEqual([
      'applinks:$(APP_LINK_HOST)',
    ]);
  });

  it('declare no tracking', () => {
    expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
  });
});

describe('check_app_config.sh', () => {
  function runCheck(
    configuration: string,
    content: string | null,
    installedContent = content ?? '',
  ) {
    const directory = mkdtempSync(path.join(tmpdir(), 'sidefoot-config-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    mkdirSync(`${directory}/ios`);
    if (content !== null) {
      writeFileSync(`${directory}/.env.app`, content);
    }
    const env = {
      PATH: process.env.PATH,
      SRCROOT: `${directory}/ios`,
      CONFIGURATION: configuration,
      APP_ENV_SHA256: createHash('sha256').update(installedContent).digest('hex'),
    };
    return spawnSync('ios/scripts/check_app_config.sh', { env }).status;
  }

  it('fails when .env.app is missing', () => {
    expect(runCheck('Debug', null)).toBe(1);
  });

  it('fails when .env.app has changed since pod install', () => {
    expect(runCheck('Debug', 'SENTRY_DSN=new', 'SENTRY_DSN=old')).toBe(1);
  });

  it.each([
    ['Debug', '', 0],
    ['Release', '', 1],
    ['Release', 'http://sidefoot.example', 1],
    ['Release', 'https://sidefoot.example/', 1],
    ['Release', 'https://sidefoot.example', 0],
  ])('in %s with API_URL=%s exits with %i', (configuration, apiUrl, expectedStatus) => {
    expect(runCheck(configuration, `API_URL=${apiUrl}\n`)).toBe(expectedStatus);
  });
});
