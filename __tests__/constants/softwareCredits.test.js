import { LICENSE_NOTICES } from '../../constants/dataCredits';
import softwareCredits from '../../constants/softwareCredits.json';
import manifest from '../../package.json';

const { fonts, icons, libraries, licenseNotices } = softwareCredits;

test('lists exactly the runtime dependencies (run `npm run generate:credits`)', () => {
  const packageNames = libraries.flatMap(({ title }) => title.split(', '));

  expect(packageNames.sort()).toEqual(Object.keys(manifest.dependencies).sort());
});

test('has the text of every license that it names', () => {
  const notices = { ...LICENSE_NOTICES, ...licenseNotices };
  const licenses = [...fonts, ...icons, ...libraries].flatMap(({ license }) =>
    license.split(' AND ')
  );

  expect(licenses.filter((license) => !notices[license])).toEqual([]);
});
