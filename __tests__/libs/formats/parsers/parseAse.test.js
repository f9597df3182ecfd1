import { parseAse } from '../../../../libs/formats/parsers/parseAse';
import {
  createAseBlock,
  createAseColor,
  createAseFile,
  createAseGroup
} from '../../../support/importFiles';

const RED = createAseColor('RGB ', [1, 0, 0]);

function listGroupSizes(bytes) {
  return parseAse(bytes).map(({ name, colors }) => [name, colors.length]);
}

test.each([
  ['RGB ', [1, 0.2, 0], { hex: '#FF3300' }],
  ['Gray', [0.2], { hex: '#333333' }],
  ['LAB ', [0.15, -12, -12], { hex: '#002B36' }],
  ['CMYK', [0, 1, 1, 0.2], { hex: '#CC0000', isApproximate: true }]
])('converts the color model %j', (model, channels, expected) => {
  const [group] = parseAse(createAseFile([createAseColor(model, channels)]));
  expect(group.colors).toEqual([{ name: null, ...expected }]);
});

test('reads a name outside the Basic Multilingual Plane', () => {
  const [group] = parseAse(createAseFile([createAseColor('Gray', [0], '桜色 🌸')]));
  expect(group.colors[0].name).toBe('桜色 🌸');
});

test('collects the colors outside every group in one group', () => {
  const bytes = createAseFile([RED, ...createAseGroup('Brand', [RED]), RED]);
  expect(listGroupSizes(bytes)).toEqual([
    [null, 2],
    ['Brand', 1]
  ]);
});

test('keeps an empty group', () => {
  expect(listGroupSizes(createAseFile(createAseGroup('Brand', [])))).toEqual([['Brand', 0]]);
});

test.each([
  ['a group start without a body', createAseBlock(0xc001)],
  ['a block of an unknown type', createAseBlock(0x1234, Buffer.from('data'))]
])('ignores %s', (_, block) => {
  expect(listGroupSizes(createAseFile([block, RED, block, RED]))).toEqual([[null, 2]]);
});

test('reads every color when the block count leaves out the group blocks', () => {
  const bytes = createAseFile(createAseGroup('Brand', [RED, RED]), 2);
  expect(listGroupSizes(bytes)).toEqual([['Brand', 2]]);
});

test.each([
  ['an unknown color model', [createAseColor('HSV ', [0, 0, 0])], 'damaged'],
  ['a channel that is NaN', [createAseColor('Gray', [NaN])], 'damaged'],
  ['5,001 colors', Array(5001).fill(RED), 'tooManyColors']
])('rejects %s', (_, blocks, code) => {
  expect(() => parseAse(createAseFile(blocks))).toThrow(expect.objectContaining({ code }));
});
