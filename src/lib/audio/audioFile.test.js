import { createMemoryFile } from '../../../tests/support/createMemoryFile';
import { MAX_AUDIO_FILE_BYTES } from '../../constants/audio';
import { readAudioExtension } from './audioFile';

const createFile = (name, header) => createMemoryFile(name, Buffer.from(header, 'latin1'));

it.each([
  ['song.mp3', 'ID3\x04', 'mp3'],
  ['song', '\xff\xfb\x90', 'mp3'],
  ['song.mp3', '\0\0\0\x20ftypM4A ', 'm4a'],
  ['song.WAV', 'RIFF\0\0\0\0WAVE', 'wav'],
  ['song.flac', 'fLaC', 'flac'],
  ['song.flac', 'ID3\x04', 'flac'],
])('reads %s with the header %j as %s', async (name, header, expectedExtension) => {
  expect(await readAudioExtension(createFile(name, header))).toBe(expectedExtension);
});

it.each(['', '%PDF-1.7', 'OggS', 'RIFF\0\0\0\0WEBP', '\xff\xd8\xff', '\xff\xfeA\0'])(
  'rejects the header %j',
  async (header) => {
    await expect(readAudioExtension(createFile('song.mp3', header))).rejects.toMatchObject({
      code: 'not-audio',
    });
  },
);

it('accepts a file of exactly the size limit', async () => {
  const file = { ...createFile('song.mp3', 'ID3'), size: MAX_AUDIO_FILE_BYTES };
  expect(await readAudioExtension(file)).toBe('mp3');
});
