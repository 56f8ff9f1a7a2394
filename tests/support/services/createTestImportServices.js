export function createTestImportServices() {
  return {
    filePicker: { pickFiles: jest.fn(async () => []) },
    incomingFiles: { subscribe: jest.fn(() => jest.fn()), openFile: jest.fn() },
    pdfReader: { Host: () => null, readPages: jest.fn() },
    tagReader: { readTags: jest.fn(async () => ({ title: null, artist: null })) },
  };
}
