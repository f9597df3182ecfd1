import { listNamedColors } from '../../../libs/insights/listNamedColors';

test('adds the hex value only to the labels of colors that share a name', () => {
  const colors = [
    { hex: '#111111', name: 'Ink' },
    { hex: '#222222', name: 'Ink' },
    { hex: '#FFFFFF', name: 'Paper' }
  ];
  expect(listNamedColors(colors).map((color) => color.label)).toEqual([
    'Ink #111111',
    'Ink #222222',
    'Paper'
  ]);
});
