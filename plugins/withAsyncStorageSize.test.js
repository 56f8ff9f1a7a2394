const withAsyncStorageSize = require('./withAsyncStorageSize');

jest.mock('expo/config-plugins', () => ({
  withGradleProperties: (config, modifyConfig) => modifyConfig(config),
}));

it('replaces an existing size and keeps the other properties', () => {
  const otherProperty = { type: 'property', key: 'hermesEnabled', value: 'true' };
  const sizeProperty = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '6' };
  const { modResults } = withAsyncStorageSize(
    { modResults: [sizeProperty, otherProperty] },
    { sizeInMegabytes: 512 },
  );
  expect(modResults).toEqual([otherProperty, { ...sizeProperty, value: '512' }]);
});
