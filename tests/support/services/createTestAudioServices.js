export function createTestAudioServices() {
  return {
    synthesizer: { playNotes: jest.fn(() => jest.fn()), playClicks: jest.fn(() => jest.fn()) },
  };
}
