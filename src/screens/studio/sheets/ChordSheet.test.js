import { pressControl, renderApp } from '../../../../tests/support/renderApp';
import { createTestSong } from '../../../../tests/support/songFixtures';

it('strums a C shape as a D chord with capo 2', async () => {
  const song = createTestSong({ chordPro: '[D]Hello', originalKey: 'D', capo: 2 });
  const { synthesizer } = await renderApp({ songs: [song] });
  await pressControl(song.title);
  await pressControl('C fingering');
  await pressControl('Strum');
  expect(synthesizer.playNotes).toHaveBeenCalledWith([50, 54, 57, 62, 66], expect.anything());
});
