import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DATA_CREDITS, LICENSE_NOTICES } from '../../constants/dataCredits';

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ');
}

function findCredit(creditId) {
  return DATA_CREDITS.find((entry) => entry.id === creditId);
}

describe.each([
  ['sanzo-wada', 'dictionary-of-colour-combinations/LICENSE.md'],
  ['colorbrewer', 'colorbrewer/LICENSE.txt'],
  ['tailwind', 'tailwindcss/LICENSE'],
  ['material', 'material-colors/LICENSE'],
  ['color-names', 'color-name-list/LICENSE']
])('credit %s', (creditId, licensePath) => {
  const licenseText = readFileSync(path.join(__dirname, '../../node_modules', licensePath), 'utf8');
  const { credit, license } = findCredit(creditId);

  test('quotes the copyright line of the installed package', () => {
    const [copyrightParagraph] = licenseText.match(/^Copyright.*(\n.+)*/m);

    expect(credit).toContain(collapseWhitespace(copyrightParagraph));
  });

  test('has the license notice of the installed package', () => {
    expect(collapseWhitespace(licenseText)).toContain(collapseWhitespace(LICENSE_NOTICES[license]));
  });
});

test('the ColorBrewer credit has the acknowledgment that its license requires', () => {
  expect(findCredit('colorbrewer').credit).toContain(
    'This product includes color specifications and designs developed by Cynthia Brewer (http://colorbrewer.org/).'
  );
});

test('the Starter Kit is credited as the work of a model', () => {
  expect(findCredit('starter-kit').credit).toContain('model-composed and model-labelled');
});
