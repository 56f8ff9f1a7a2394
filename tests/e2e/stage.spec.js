import { durationsMs } from '../../src/constants/tokens';
import { createRange } from '../../src/lib/numbers';
import { test as appTest, expect } from '../support/AppPage';
import { createGigSong, WIDE_CHORDS_CHART } from '../support/gigFixtures';
import { GigPage } from '../support/GigPage';
import { createTestSetlist } from '../support/setlistFixtures';

const test = appTest.extend({ gig: ({ app }, provideFixture) => provideFixture(new GigPage(app)) });

const NIGHT_BACKGROUND = 'rgb(8, 9, 12)';
const ENTRY_HEIGHT = 63;

// Runs in the page.
function findBackgroundColor(element) {
  let ancestor = element;
  while (getComputedStyle(ancestor).backgroundColor === 'rgba(0, 0, 0, 0)')
    ancestor = ancestor.parentElement;
  return getComputedStyle(ancestor).backgroundColor;
}

// Runs in the page. Returns the chords that are clipped, overlapped or not above their syllable.
function findMisplacedChords(chordElements) {
  const getTextBox = (element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect();
  };
  return chordElements
    .filter((chord, index) => {
      const box = getTextBox(chord);
      const next = chordElements[index + 1];
      const isOverlapped =
        next?.closest('[data-testid="chart-row"]') === chord.closest('[data-testid="chart-row"]') &&
        getTextBox(next).left < box.right;
      const isClipped =
        box.left < 0 || box.right > innerWidth || chord.scrollWidth > chord.clientWidth;
      const lyricLeft = chord.nextElementSibling?.getBoundingClientRect().left ?? box.left;
      return isOverlapped || isClipped || Math.abs(lyricLeft - box.left) > 1;
    })
    .map((chord) => chord.textContent);
}

test.describe('setlists', () => {
  test('acceptance check 6: song 3, dragged to the top, opens full screen and dark', async ({
    app,
    gig,
  }) => {
    await gig.openEditor({ settings: { appearance: 'light' } });
    await gig.dragElement(app.getControl('Reorder Closer'), -2.2 * ENTRY_HEIGHT);
    await expect(app.getAll('entry-title')).toHaveText(['Closer', 'Opener', 'Ballad']);
    await app.pressControl('Start gig');
    await expect(gig.title).toHaveText('Closer');
    await expect(app.getControl('Library', 'tab')).toBeHidden();
    expect(await gig.title.evaluate(findBackgroundColor)).toBe(NIGHT_BACKGROUND);
  });

  test('a new setlist takes songs in the order in which they are selected', async ({
    app,
    gig,
  }) => {
    await gig.openStageTab();
    await app.pressControl('New setlist');
    await app.fillField('Name', 'Open mic');
    await app.pressInSheet('Create');
    await app.pressControl('Choose songs');
    await app.pressControl('Closer', 'checkbox');
    await app.fillField('Search your library', 'ball');
    await app.pressControl('Ballad', 'checkbox');
    await app.pressControl('Add 2 songs');
    await expect(app.getAll('entry-title')).toHaveText(['Closer', 'Ballad']);
    await expect(app.getText('2 songs · 3:12 in total')).toBeVisible();
  });

  test('a third setlist on Free opens Plans', async ({ app }) => {
    await app.launch({
      records: { setlists: [createTestSetlist(), createTestSetlist({ name: 'Sunday' })] },
    });
    await app.pressControl('Stage', 'tab');
    await app.pressControl('New setlist');
    await expect(app.getText('The Free plan holds 2 setlists')).toBeVisible();
  });

  test('Undo restores a deleted setlist', async ({ app, gig }) => {
    await gig.openEditor();
    await gig.chooseSetlistOption('Delete');
    await expect(app.getText('No setlists yet')).toBeVisible();
    await app.pressControl('Undo');
    await expect(app.getControl('Edit Friday')).toBeVisible();
  });

  test('the key and notes of an entry reach the stage but not the library', async ({
    app,
    gig,
  }) => {
    await gig.openEditor();
    await app.pressControl('2. Ballad');
    await app.fillField('Notes', 'Sam sings');
    await app.pressControl('Increase key');
    await app.pressInSheet('Start here');
    await expect(gig.chart.getByTestId('chord').nth(0)).toHaveText('A♭');
    await expect(gig.chart.getByTestId('chord').nth(1)).toHaveText('D♭');
    await expect(app.getText('Sam sings')).toBeVisible();
    expect((await app.readRecords('songs')).map(({ transpose }) => transpose)).toEqual([0, 0, 0]);
  });

  test('the readiness line leads to the missing tempo', async ({ app, gig }) => {
    await gig.openEditor({ songs: [createGigSong('Opener', { bpm: null })] });
    await app.pressControl('Set tempo: Opener');
    await app.fillField('Tempo (BPM)', '104');
    await app.pressInSheet('Save tempo');
    await expect(app.getText('Ready. Every tempo is set.')).toBeVisible();
  });

  test('saving a tempo continues with the next song that lacks one', async ({ app, gig }) => {
    await gig.openEditor({
      songs: ['Opener', 'Closer'].map((title) => createGigSong(title, { bpm: null })),
    });
    await app.pressControl('Set tempo: Opener');
    await app.fillField('Tempo (BPM)', '104');
    await app.pressControl('Save and go to the next song');
    await app.getControl('Closer', 'heading').waitFor();
    await app.fillField('Tempo (BPM)', '72');
    await app.pressInSheet('Save tempo');
    await expect(app.getText('Ready. Every tempo is set.')).toBeVisible();
  });

  test('the Stage tab mounts only the visible cards of 200 setlists', async ({ app, page }) => {
    const setlists = createRange(1, 200).map((number) =>
      createTestSetlist({ name: `Set ${number}` }),
    );
    await app.launch({ tier: 'premium', records: { setlists } });
    await app.pressControl('Stage', 'tab');
    const cards = page.getByRole('button', { name: /^Set \d+$/ });
    await cards.first().waitFor();
    expect(await cards.count()).toBeLessThan(30);
  });

  test('deleting a song names its setlist, and restoring it restores the entry', async ({
    app,
    gig,
  }) => {
    await gig.openStageTab();
    await app.pressControl('Library', 'tab');
    await app.pressControl('Options for Ballad');
    await app.pressInSheet('Delete');
    await expect(app.getText('It is in 1 setlist')).toBeVisible();
    await app.pressInSheet('Delete song');
    await app.pressControl('Dismiss');
    await app.pressControl('Stage', 'tab');
    await app.pressControl('Edit Friday');
    await app.pressControl('Restore: Ballad');
    await expect(app.getText('3 songs · 4:48 in total')).toBeVisible();
  });

  test('the set sheet prints the songs in order', async ({ gig, page }) => {
    await gig.openEditor({ entries: ['Closer', { songId: 'Opener', capoOverride: 2 }] });
    await gig.chooseSetlistOption('Print the set sheet');
    await expect(page.frameLocator('#print-frame').locator('tr')).toHaveText([
      '1CloserG',
      '2OpenerG · Capo 2',
    ]);
  });
});

test.describe('pedals', () => {
  test('a held pedal moves one line', async ({ gig, page }) => {
    await gig.startGig();
    for (let count = 0; count < 3; count += 1) {
      await page.keyboard.down('ArrowDown');
      await page.waitForTimeout(durationsMs.exit);
    }
    await gig.expectCurrentBar('Rivers');
  });

  test('a song change takes a second press', async ({ app, gig }) => {
    await gig.startGig();
    for (const key of ['PageDown', 'ArrowRight', 'ArrowRight']) await gig.pressPedal(key);
    expect(await gig.title.textContent()).toBe('Opener');
    await gig.pressPedal('ArrowRight');
    await expect(gig.title).toHaveText('Ballad');
    await expect(app.getText('Press again')).toBeHidden();
  });

  test('a mapped key works on stage', async ({ app, gig }) => {
    await gig.openStageTab();
    await app.pressControl('Stage display');
    await app.pressControl('Pedals');
    await app.pressControl('Play or pause');
    await gig.pressPedal('b');
    await expect(app.getText('Space, Enter, B')).toBeVisible();
    await app.pressControl('Back');
    await app.pressControl('Back');
    await app.pressControl('Start gig');
    await gig.currentBar.waitFor();
    await gig.pressPedal('b');
    await expect(app.getControl('Pause')).toBeVisible();
  });
});

test.describe('gig mode', () => {
  test('the lock ignores touches but not pedals, until it is held', async ({ app, gig }) => {
    await gig.startGig();
    await app.pressControl('Lock the screen');
    await app.getControl('Next song').click({ force: true });
    await gig.getLine('Carry').click();
    await app.pressControl('Hold to unlock');
    await gig.pressPedal('ArrowDown');
    await gig.expectCurrentBar('Rivers');
    await expect(gig.title).toHaveText('Opener');
    await app.getControl('Hold to unlock').click({ delay: 1200 });
    await expect(app.getControl('Next song')).toBeEnabled();
  });

  test('a missing track is reported, and the chart runs to its end', async ({ app, gig }) => {
    await gig.startGig({
      songs: [createGigSong('Opener', { bpm: 400, backingTrackId: 'missing' })],
    });
    await app.pressControl('Play');
    await expect(app.getText('Track not found')).toBeVisible();
    await expect(app.getText('End of the song')).toBeVisible({ timeout: 20000 });
    await gig.expectCurrentBar('roam');
  });

  test('a tap continues from that line', async ({ gig }) => {
    await gig.startGig();
    await gig.getLine('Never').click();
    await gig.expectCurrentBar('Never');
    await gig.expectBarAtReadingPosition();
  });

  test('a drag continues from the line at the reading position', async ({ gig }) => {
    await gig.startGig();
    const distance =
      (await gig.getLine('Lanterns').boundingBox()).y -
      (await gig.getLine('Carry').boundingBox()).y;
    await gig.dragElement(gig.getLine('Carry'), distance);
    await gig.expectCurrentBar('Carry');
  });

  test('the chart moves within a bar', async ({ app, gig }) => {
    await gig.startGig();
    const line = gig.getLine('Rivers');
    await gig.expectBarAtReadingPosition();
    const restingY = (await line.boundingBox()).y;
    await app.pressControl('Play');
    await expect.poll(async () => restingY - (await line.boundingBox()).y).toBeGreaterThan(4);
    await gig.expectCurrentBar('Lanterns');
  });

  test('the chart has 60% of the height of a 320-point phone', async ({ app, gig, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await gig.startGig({ entries: [{ songId: 'Opener', notes: 'Start soft' }, 'Ballad'] });
    expect((await app.getAll('chart').boundingBox()).height / 568).toBeGreaterThanOrEqual(0.6);
  });

  test('rotating keeps the position', async ({ app, gig, page }) => {
    await gig.startGig();
    await app.pressControl('Jump to Chorus');
    await page.setViewportSize({ width: 844, height: 390 });
    await gig.expectCurrentBar('Carry');
    await gig.expectBarAtReadingPosition();
  });

  test('a request returns to the same bar of the set', async ({ app, gig }) => {
    await gig.startGig({ entries: ['Opener', 'Closer'] });
    await app.pressControl('Jump to Chorus');
    await app.pressControl('Find a song');
    await app.fillField('Search your library', 'ballad');
    await app.pressInSheet('Ballad');
    await expect(gig.title).toHaveText('Ballad');
    await app.pressControl('Next song');
    await expect(gig.title).toHaveText('Opener');
    await gig.expectCurrentBar('Carry');
  });

  test('a killed app offers to resume at the same song', async ({ app, gig }) => {
    await gig.startGig();
    await app.pressControl('Next song');
    await expect.poll(async () => (await app.readRecords('gig'))[0].value.cue.index).toBe(1);
    await app.restart();
    await app.pressInSheet('Resume gig');
    await expect(gig.title).toHaveText('Ballad');
  });

  test('unplayable entries and a full disk do not stop the set', async ({ app, gig }) => {
    await gig.startGig({
      songs: [
        createGigSong('Poem', { chordPro: 'Only words here', bpm: null }),
        createGigSong('Blank', { chordPro: '' }),
      ],
      entries: ['Poem', 'erased-song', 'Blank'],
    });
    await app.setControls({ storage: 'full' });
    await app.pressControl('Play');
    await app.pressControl('Next song');
    await expect(app.getText('This song was deleted')).toBeVisible();
    await app.pressControl('Continue the set');
    await expect(app.getText('This chart is empty')).toBeVisible();
    await app.pressControl('Next song');
    await expect(app.getText('1. Poem')).toBeVisible();
    await app.pressControl('Finish');
    await expect(app.getControl('Edit Friday')).toBeVisible();
  });

  test('bar lines are drawn on a chords-only line, but not among lyrics', async ({ gig }) => {
    const chordPro = '| [Em] | [A] [B] | [Em] |\n[G]Lanterns [C]glow';
    await gig.startGig({ songs: [createGigSong('Opener', { chordPro })] });
    await expect(gig.getLine('Em').getByTestId('bar-line')).toHaveCount(3);
    await expect(gig.getLine('Lanterns').getByTestId('bar-line')).toHaveCount(0);
  });

  test('the largest font keeps every chord over its syllable on a 320-point phone', async ({
    app,
    gig,
    page,
  }) => {
    // The height lets every row of the chart be rendered at once.
    await page.setViewportSize({ width: 320, height: 4000 });
    await gig.startGig({
      songs: [createGigSong('Opener', { chordPro: WIDE_CHORDS_CHART })],
      settings: { stageFontSize: 64 },
    });
    await expect(app.getChartChords()).toHaveCount(26);
    expect(await app.getChartChords().evaluateAll(findMisplacedChords)).toEqual([]);
  });
});
