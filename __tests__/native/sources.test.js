import fs from 'node:fs';
import path from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XML } from 'expo/config-plugins';
import appConfig from '../../app.config';
import { DARK_COLORS, LIGHT_COLORS } from '../../constants/theme';
import { SNAPSHOT_VERSION } from '../../constants/widget';
import widgetText from '../../locales/en/widget.json';
import { PROJECT_ROOT } from './runPrebuild';

const ANDROID_WIDGET = 'modules/fandeck-widget/android/src/main';
const [APP_GROUP] = appConfig.ios.entitlements['com.apple.security.application-groups'];

const readSource = (filePath) => fs.readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8');

function listSources(extension) {
  return ['modules', 'plugins', 'targets'].flatMap((directory) =>
    fs
      .readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true })
      .filter((filePath) => filePath.endsWith(extension))
      .map((filePath) => path.join(directory, filePath))
  );
}

function listSwiftSyntaxErrors(source) {
  const errorNodes = parse('swift', source)
    .root()
    .findAll({ rule: { kind: 'ERROR' } });
  return errorNodes.map((node) => `line ${node.range().start.line + 1}: ${node.text()}`);
}

beforeAll(() => registerDynamicLanguage({ swift }));

test('the Swift parser reports a syntax error', () => {
  expect(listSwiftSyntaxErrors('struct Palette { let = }')).not.toEqual([]);
});

test.each(listSources('.swift'))('%s parses', (filePath) => {
  expect(listSwiftSyntaxErrors(readSource(filePath))).toEqual([]);
});

test.each(listSources('.xml'))('%s parses', async (filePath) => {
  await expect(XML.parseXMLAsync(readSource(filePath))).resolves.toBeTruthy();
});

test.each(listSources('.podspec'))('%s has the deployment target of the app', (filePath) => {
  expect(readSource(filePath)).toContain(`ios: '${appConfig.ios.deploymentTarget}'`);
});

test.each([
  ['targets/widget/WidgetSnapshot.swift', `supportedVersion = ${SNAPSHOT_VERSION}`],
  ['targets/widget/WidgetSnapshot.swift', `"${APP_GROUP}"`],
  ['targets/widget/PaletteWidgetView.swift', `"${widgetText.emptyPrompt}"`],
  ['modules/fandeck-widget/ios/FandeckWidgetModule.swift', `"${APP_GROUP}"`],
  [`${ANDROID_WIDGET}/java/app/fandeck/widget/WidgetSnapshot.kt`, `VERSION = ${SNAPSHOT_VERSION}`],
  [`${ANDROID_WIDGET}/res/values/strings.xml`, `>${widgetText.emptyPrompt}<`]
])('%s agrees with the JavaScript on %s', (filePath, expectedText) => {
  expect(readSource(filePath)).toContain(expectedText);
});

describe.each([
  ['values', LIGHT_COLORS],
  ['values-night', DARK_COLORS]
])('%s/theme.xml of the Android widget', (directory, colors) => {
  test.each(['surface', 'text', 'accent'])('has the %s color of the theme', (token) => {
    const xml = readSource(`${ANDROID_WIDGET}/res/${directory}/theme.xml`);
    expect(xml).toContain(`"widget_${token}">${colors[token]}<`);
  });
});
