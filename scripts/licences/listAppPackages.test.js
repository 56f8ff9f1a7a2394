import { listAppPackages } from './listAppPackages';

const createPackage = (version, ...dependencyNames) => ({
  version,
  dependencies: Object.fromEntries(dependencyNames.map((name) => [name, '*'])),
});

test('lists direct and transitive dependencies, and no development dependency', () => {
  const ids = listAppPackages({
    '': createPackage('1.0.0', 'jszip'),
    'node_modules/jszip': createPackage('3.0.0', 'pako'),
    'node_modules/pako': createPackage('2.0.0'),
    'node_modules/jest': createPackage('29.0.0'),
  });
  expect([...ids]).toEqual(['jszip@3.0.0', 'pako@2.0.0']);
});

test('lists the nested version of a dependency instead of the hoisted one', () => {
  const ids = listAppPackages({
    '': createPackage('1.0.0', 'jszip'),
    'node_modules/jszip': createPackage('3.0.0', 'pako'),
    'node_modules/jszip/node_modules/pako': createPackage('1.0.0'),
    'node_modules/pako': createPackage('2.0.0'),
  });
  expect([...ids]).toEqual(['jszip@3.0.0', 'pako@1.0.0']);
});

test('omits a build tool and its dependencies', () => {
  const ids = listAppPackages({
    '': createPackage('1.0.0', 'expo'),
    'node_modules/expo': createPackage('57.0.0', 'babel-preset-expo'),
    'node_modules/babel-preset-expo': createPackage('57.0.0', 'debug'),
    'node_modules/debug': createPackage('4.0.0'),
  });
  expect([...ids]).toEqual(['expo@57.0.0']);
});
