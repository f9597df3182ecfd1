const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const plist = require('@expo/plist').default;

const PROJECT_ROOT = path.join(__dirname, '../..');
const PREBUILD_INPUTS = [
  'app.config.js',
  'package.json',
  'react-native.config.js',
  'assets',
  'constants',
  'modules',
  'plugins',
  'targets'
];

/**
 * Runs `expo prebuild` in a temporary copy of the project, because prebuild rewrites package.json.
 * `extraFiles` maps a file name to its text. Returns readers for the output.
 */
function runPrebuild(extraFiles = {}) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'fandeck-prebuild-'));
  const resolvePath = (filePath) => path.join(directory, filePath);
  const readText = (filePath) => fs.readFileSync(resolvePath(filePath), 'utf8');

  function runExpoScript(script, scriptArguments) {
    return execFileSync(process.execPath, [require.resolve(script), ...scriptArguments], {
      cwd: directory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe'
    });
  }

  function listLinkedPackages(platform) {
    const runAutolinking = (command) =>
      JSON.parse(
        runExpoScript('expo/bin/autolinking', [command, '--json', '--platform', platform])
      );
    return [
      ...runAutolinking('resolve').modules.map(({ packageName }) => packageName),
      ...Object.keys(runAutolinking('react-native-config').dependencies)
    ];
  }

  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), resolvePath(name), { recursive: true });
  }
  for (const [name, text] of Object.entries(extraFiles)) fs.writeFileSync(resolvePath(name), text);
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), resolvePath('node_modules'), 'junction');
  runExpoScript('expo/bin/cli', ['prebuild', '--no-install']);

  return {
    resolvePath,
    readText,
    readPlist: (filePath) => plist.parse(readText(filePath)),
    listLinkedPackages,
    removeDirectory: () => fs.rmSync(directory, { recursive: true })
  };
}

module.exports = { PROJECT_ROOT, runPrebuild };
