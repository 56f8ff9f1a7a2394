export function createTestImportServices() {
  return { filePicker: { pickFiles: jest.fn(async () => []) } };
}
