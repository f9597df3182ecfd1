// Writes constants/softwareCredits.json from the license files of the app's dependencies.
const fs = require('node:fs');
const path = require('node:path');
const prettier = require('prettier');
const { dependencies } = require('../package.json');

const PACKAGES_DIRECTORY = path.join(__dirname, '../node_modules');
const OUTPUT_PATH = path.join(__dirname, '../constants/softwareCredits.json');
const FONT_PACKAGES = {
  'Bricolage Grotesque': '@expo-google-fonts/bricolage-grotesque',
  Inter: '@expo-google-fonts/inter',
  'JetBrains Mono': '@expo-google-fonts/jetbrains-mono'
};
/** The license that Fandeck takes where a package offers a choice. */
const CHOSEN_LICENSES = { jszip: 'MIT' };
// @expo/vector-icons bundles the Ionicons font without its license file.
const ICONS = [
  {
    title: 'Ionicons',
    credit: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
    license: 'MIT'
  }
];

function readPackageFile(packageName, fileName) {
  return fs.readFileSync(path.join(PACKAGES_DIRECTORY, packageName, fileName), 'utf8');
}

/** Returns the copyright lines that precede the terms in `licenseText`. */
function findCopyright(licenseText) {
  const [header] = licenseText.split(/Permission is hereby|licensed under the (?:Apache|SIL)/i);
  const lines = header.match(/Copyright\b.*/g) ?? [];
  return lines.map((line) => line.trim()).join('\n');
}

function describeLibrary(packageName) {
  const manifest = JSON.parse(readPackageFile(packageName, 'package.json'));
  const fileNames = fs.readdirSync(path.join(PACKAGES_DIRECTORY, packageName));
  const licenseFileName = fileNames.find((name) => /^licen[cs]e(\.|$)/i.test(name));
  const copyright = licenseFileName && findCopyright(readPackageFile(packageName, licenseFileName));
  const author = manifest.author?.name ?? manifest.author ?? `the ${packageName} authors`;
  return {
    title: packageName,
    credit: copyright || `By ${author}`,
    license: CHOSEN_LICENSES[packageName] ?? manifest.license.replace(/[()]/g, '')
  };
}

/** Merges the libraries that have the same notice, such as the Expo packages. */
function mergeLibraries(libraries) {
  const librariesByNotice = new Map();
  for (const library of libraries) {
    const notice = `${library.license} ${library.credit}`;
    const previous = librariesByNotice.get(notice);
    const title = previous ? `${previous.title}, ${library.title}` : library.title;
    librariesByNotice.set(notice, { ...library, title });
  }
  return [...librariesByNotice.values()];
}

/** Returns the part of a package's file that `pattern` matches, with one line per paragraph. */
function readLicenseTerms(packageName, fileName, pattern) {
  const [terms] = readPackageFile(packageName, fileName).match(pattern);
  return terms
    .replace(/-{5,}/g, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

async function writeCredits() {
  const credits = {
    fonts: Object.entries(FONT_PACKAGES).map(([title, packageName]) => ({
      title,
      credit: findCopyright(readPackageFile(packageName, 'LICENSE_FONT')),
      license: 'OFL-1.1'
    })),
    icons: ICONS,
    libraries: mergeLibraries(Object.keys(dependencies).map(describeLibrary)),
    licenseNotices: {
      'OFL-1.1': readLicenseTerms(FONT_PACKAGES.Inter, 'LICENSE_FONT', /SIL OPEN FONT LICENSE.*/s),
      Zlib: readLicenseTerms('pako', 'lib/zlib/README', /This software is.*source distribution\./s)
    }
  };
  const options = { ...(await prettier.resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  fs.writeFileSync(OUTPUT_PATH, await prettier.format(JSON.stringify(credits), options));
}

writeCredits();
