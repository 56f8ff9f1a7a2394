import { findMetadata } from './findMetadata';

it('takes each field from the first source that has it', () => {
  const sources = {
    chordPro: '{title: Chart}\n[G]la',
    tags: { title: 'Tag', artist: 'Singer' },
    fileName: 'A - B.mp3',
  };
  expect(findMetadata(sources)).toEqual({
    title: { value: 'Chart', source: 'chart' },
    artist: { value: 'Singer', source: 'tags' },
  });
});

it.each([
  ['01 John Newton - Amazing Grace.mp3', 'Amazing Grace', 'John Newton'],
  ['3. danny_boy.M4A', 'danny boy', undefined],
  ['500 Miles.wav', '500 Miles', undefined],
])('reads the file name %s', (fileName, expectedTitle, expectedArtist) => {
  const { title, artist } = findMetadata({ fileName });
  expect([title.value, artist?.value]).toEqual([expectedTitle, expectedArtist]);
});

it('does not take a lyric for a title', () => {
  expect(findMetadata({ chordPro: '[G]Just a lyric' })).toEqual({ title: null, artist: null });
});
