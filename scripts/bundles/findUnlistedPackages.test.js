import { findUnlistedPackages } from './findUnlistedPackages';

test('returns each bundled package that is not listed, once', () => {
  const sources = [
    '/src/App.js',
    '/node_modules/jszip/lib/index.js',
    '/node_modules/jszip/node_modules/@scope/inflate/index.js',
    '/node_modules/jszip/node_modules/@scope/inflate/tables.js',
  ];
  expect(findUnlistedPackages({ sources }, ['jszip'])).toEqual(['@scope/inflate']);
});
