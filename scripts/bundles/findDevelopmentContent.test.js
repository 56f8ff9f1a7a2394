import { TEST_LOGINS } from '../../dev/backend/testLogins';
import { findDevelopmentContent } from './findDevelopmentContent';

const findInBundle = (source, content = '') =>
  findDevelopmentContent({ sources: ['/index.js', source], sourcesContent: ['', content] });

it.each(['/src/services/device/clock.js', '/node_modules/expo/dev/tools.js'])(
  'accepts %s',
  (source) => {
    expect(findInBundle(source)).toEqual([]);
  },
);

it.each(['/dev/DeveloperApp.js', '/tests/support/AppPage.js', '/src/lib/numbers.test.js'])(
  'reports %s',
  (source) => {
    expect(findInBundle(source)).toEqual([`${source} is development code`]);
  },
);

it.each(['email', 'password'])("reports a test login's %s in any source", (field) => {
  expect(findInBundle('/src/a.js', `'${TEST_LOGINS[0][field]}'`)).toHaveLength(1);
});

it('throws if the paths are not in the expected format', () => {
  const sourceMap = { sources: ['/home/app/index.js'], sourcesContent: [''] };
  expect(() => findDevelopmentContent(sourceMap)).toThrow('production entry');
});
