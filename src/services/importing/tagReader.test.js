import { parseBlob } from 'music-metadata';
import { createMemoryFile } from '../../../tests/support/createMemoryFile';
import { tagReader } from './tagReader';

it('gives the parser ranges of the file', async () => {
  parseBlob.mockImplementation(async (blob) => ({
    common: { title: Buffer.from(await blob.slice(3, 8).arrayBuffer()).toString() },
  }));
  expect(await tagReader.readTags(createMemoryFile('a.mp3', 'ID3Grace...'))).toEqual({
    title: 'Grace',
    artist: null,
  });
});

it('resolves to no tags if the parser fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  parseBlob.mockRejectedValue(new Error('End-Of-Stream'));
  expect(await tagReader.readTags(createMemoryFile('a.mp3', ''))).toEqual({
    title: null,
    artist: null,
  });
});
