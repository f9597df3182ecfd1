import { encodePdf } from '../../../../libs/formats/pdf/encodePdf';
import { HARBOR, createPaletteWithNames } from '../../../support/exportPalettes';
import { CAPTURED_IMAGE, readPdfFont } from '../../../support/fakes/exportFiles';
import { readPdfPages } from '../../../support/readPdf';

const FONT_FILES = {
  title: readPdfFont('title'),
  text: readPdfFont('text'),
  mono: readPdfFont('mono')
};

const renderText = jest.fn(async () => CAPTURED_IMAGE);
beforeEach(() => renderText.mockClear());

function createPdf(palettes, options) {
  const pages = palettes.map((palette) => ({ palette, caption: '2 colors' }));
  const defaults = { title: 'Palettes', pageSize: 'a4', fontFiles: FONT_FILES, renderText };
  return encodePdf(pages, { ...defaults, ...options });
}

test.each([
  ['letter', 612, 792],
  ['a4', 595, 842]
])('%s pages are %i by %i points', async (pageSize, width, height) => {
  const pages = await readPdfPages(await createPdf([HARBOR], { pageSize }));
  expect(pages).toMatchObject([{ width, height }]);
});

test('a page has the name, hex, RGB and color names as selectable text', async () => {
  const [page] = await readPdfPages(await createPdf([HARBOR]));
  expect(page.lines).toEqual([
    'Harbor at Dusk',
    '2 colors',
    '#1E3A5F',
    'RGB 30 58 95',
    'Deep Navy',
    '#F3E3C3',
    'RGB 243 227 195',
    'Sand',
    '1 / 1'
  ]);
});

test.each(['Żółć’s Crème', 'Mùa xuân Hà Nội', 'Ελληνικό μπλε', 'Весна у Києві', 'a) Tj \\ -> fi'])(
  'draws %j with an embedded font',
  async (name) => {
    const [page] = await readPdfPages(await createPdf([{ ...HARBOR, name }]));
    expect(page.lines[0]).toBe(name);
    expect(renderText).not.toHaveBeenCalled();
  }
);

test('draws a letter with a combining accent as one glyph', async () => {
  const [page] = await readPdfPages(await createPdf([{ ...HARBOR, name: 'Cre\u0300me' }]));
  expect(page.lines[0]).toBe('Cr\u00E8me');
});

test.each(['日本の春', 'Spring 🌸', 'ربيع'])('draws %j as a searchable image', async (name) => {
  const [page] = await readPdfPages(await createPdf([{ ...HARBOR, name }]));
  expect(renderText.mock.calls).toEqual([[expect.objectContaining({ text: name })]]);
  expect(page.content).toContain('/image0 Do');
  expect(page.lines[0]).toBe(name);
});

test('renders a repeated color name once', async () => {
  await createPdf([createPaletteWithNames('Inks', ['墨', '墨'])]);
  expect(renderText).toHaveBeenCalledTimes(1);
});

test('wraps a 60-character name without dropping a word', async () => {
  const name = 'The long walk home along the harbor wall on a winter evening';
  const [page] = await readPdfPages(await createPdf([{ ...HARBOR, name }]));
  expect(page.lines.slice(0, 2).join(' ')).toBe(name);
});

test('embeds each font once for 200 pages', async () => {
  const source = Buffer.from(await createPdf(Array(200).fill(HARBOR))).toString('latin1');
  expect(source.match(/\/Type \/Page\n/g)).toHaveLength(200);
  expect(source.match(/\/FontFile2/g)).toHaveLength(3);
});

test('reports progress after each page', async () => {
  const onProgress = jest.fn();
  await createPdf(Array(3).fill(HARBOR), { onProgress });
  expect(onProgress.mock.calls).toEqual([[1], [2], [3]]);
});

test('yields between pages, so that a timer can abort it', async () => {
  const controller = new AbortController();
  const onProgress = () => setTimeout(() => controller.abort());
  const options = { onProgress, signal: controller.signal };
  expect(await createPdf(Array(200).fill(HARBOR), options)).toBeNull();
});

test.each([0, 201])('rejects %i pages', async (pageCount) => {
  await expect(createPdf(Array(pageCount).fill(HARBOR))).rejects.toThrow(
    `pages must have 1 to 200 items, received ${pageCount}`
  );
});

test('rejects an unknown page size', async () => {
  await expect(createPdf([HARBOR], { pageSize: 'a3' })).rejects.toThrow('received "a3"');
});
