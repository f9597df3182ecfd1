const mockLoadedPackages = [];
jest.mock('jszip', () => mockLoadedPackages.push('jszip'));
jest.mock('pdf-lib/cjs', () => mockLoadedPackages.push('pdf-lib'));
jest.mock('@pdf-lib/fontkit', () => mockLoadedPackages.push('fontkit'));

test('creating the exporter loads neither jszip, pdf-lib nor fontkit', () => {
  const { createExporter } = require('../../operations/exporter');

  createExporter({ services: {} });

  expect(mockLoadedPackages).toEqual([]);
});
