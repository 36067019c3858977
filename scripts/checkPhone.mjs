// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.resolve('out/phone');
const MAX_BUNDLE_BYTES = 4_500_000;
const API_URL = 'https://api.wellmet.example';
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMES_COMPILER = path.join(
  'node_modules/hermes-compiler/hermesc',
  {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'}[
    process.platform
  ],
  'hermesc',
);
const FORBIDDEN_MODULE_PATTERN =
  /^(dev|e2e|__tests__)\/|node_modules\/(react-native-web|react-dom)\//;
const FORBIDDEN_STRINGS = ['@wellmet.test', '/dev/payments'];

/** Returns stdout. A failure throws an error that holds the command's output. */
function runCommand(command, args) {
  return execFileSync(command, args, {
    encoding: 'utf8',
    env: {...process.env, WELLMET_API_URL: API_URL},
    stdio: 'pipe',
  });
}

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function hasPodspec(packageName) {
  return fs
    .readdirSync(path.join('node_modules', packageName))
    .some(fileName => fileName.endsWith('.podspec'));
}

function checkAutolinking() {
  const {dependencies} = JSON.parse(
    runCommand('node', [REACT_NATIVE_CLI, 'config']),
  );
  const nativePackages = Object.keys(
    readJson('package.json').dependencies,
  ).filter(
    packageName => packageName !== 'react-native' && hasPodspec(packageName),
  );
  for (const packageName of nativePackages) {
    for (const platform of PLATFORMS) {
      assert(
        dependencies[packageName]?.platforms[platform],
        `${packageName} is not autolinked on ${platform}`,
      );
    }
  }
  console.log(
    `autolinking: ${nativePackages.length} libraries on both platforms`,
  );
}

function checkCodegen() {
  const codegenDirectory = path.join(OUTPUT_DIRECTORY, 'codegen');
  runCommand('node', [
    CODEGEN_SCRIPT,
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${codegenDirectory}`,
  ]);
  const filePaths = fs.readdirSync(codegenDirectory, {recursive: true});
  for (const extension of ['.java', '.mm']) {
    assert(
      filePaths.some(filePath => filePath.endsWith(extension)),
      `codegen wrote no ${extension} file to ${codegenDirectory}`,
    );
  }
  console.log('codegen: native interfaces generated for both platforms');
}

function checkIosFonts() {
  const fontNames = fs
    .readdirSync('src/assets/fonts')
    .filter(fileName => fileName.endsWith('.ttf'));
  for (const filePath of [
    'ios/Wellmet/Info.plist',
    'ios/Wellmet.xcodeproj/project.pbxproj',
  ]) {
    const content = fs.readFileSync(filePath, 'utf8');
    for (const fontName of fontNames) {
      assert(
        content.includes(fontName),
        `${filePath} does not list ${fontName}`,
      );
    }
  }
  console.log(`fonts: ${fontNames.length} registered in the iOS project`);
}

function buildReleaseBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runCommand('node', [
    REACT_NATIVE_CLI,
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
  return bundlePath;
}

function checkReleaseBundle(platform) {
  const bundlePath = buildReleaseBundle(platform);
  const bundle = fs.readFileSync(bundlePath);
  const modulePaths = readJson(`${bundlePath}.map`).sources.map(source =>
    path.relative('.', source),
  );

  // FORBIDDEN_MODULE_PATTERN only matches paths relative to the project.
  assert(modulePaths.includes('index.js'), `${bundlePath}.map lacks index.js`);
  const forbiddenModules = modulePaths.filter(modulePath =>
    FORBIDDEN_MODULE_PATTERN.test(modulePath),
  );
  assert(
    forbiddenModules.length === 0,
    `${bundlePath} contains ${forbiddenModules.join(', ')}`,
  );
  for (const text of FORBIDDEN_STRINGS) {
    assert(!bundle.includes(text), `${bundlePath} contains "${text}"`);
  }
  assert(bundle.includes(API_URL), `${bundlePath} lacks WELLMET_API_URL`);
  assert(
    bundle.length < MAX_BUNDLE_BYTES,
    `${bundlePath} has ${bundle.length} bytes, over the limit of ${MAX_BUNDLE_BYTES}`,
  );
  runCommand(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);

  const megabytes = (bundle.length / 1_000_000).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB, ${modulePaths.length} modules, no development code, compiled by Hermes`,
  );
}

fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkAutolinking();
checkCodegen();
checkIosFonts();
PLATFORMS.forEach(checkReleaseBundle);
