import { fitReadout } from '../../../libs/layout/fitReadout';

test('a large box gets two lines at full size', () => {
  expect(fitReadout({ width: 300, height: 120 })).toEqual({ isStacked: true, scale: 1 });
});

test('a low box gets one line', () => {
  expect(fitReadout({ width: 500, height: 20 })).toEqual({ isStacked: false, scale: 0.8 });
});

test('a narrow box gets two smaller lines', () => {
  expect(fitReadout({ width: 65, height: 60 })).toEqual({
    isStacked: true,
    scale: expect.closeTo(0.75)
  });
});
