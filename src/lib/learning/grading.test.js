import { generateQuestion } from '../../../tests/support/lessonExercises';
import { gradeAnswer } from './grading';

describe('fretboard input', () => {
  const question = generateQuestion('tapNote', { notes: ['C'], strings: [5] });

  it.each([0, 12])('accepts A at fret %i of the A string', (fret) => {
    const openNoteQuestion = generateQuestion('tapNote', { notes: ['A'], strings: [5] });
    expect(gradeAnswer(openNoteQuestion, { position: { string: 5, fret } }).isCorrect).toBe(true);
  });

  it('names the note that was tapped', () => {
    expect(gradeAnswer(question, { position: { string: 5, fret: 2 } })).toEqual({
      isCorrect: false,
      title: 'That one is B',
      explanation:
        'You tapped the A string, fret 2, which is **B**. Count along the A string: A open, B at 2, then **C at fret 3**.',
    });
  });

  it('rejects the right note on another string', () => {
    expect(gradeAnswer(question, { position: { string: 6, fret: 8 } })).toMatchObject({
      isCorrect: false,
      title: 'Right note, wrong place',
    });
  });

  it('accepts the played MIDI note', () => {
    expect(gradeAnswer(question, { midiNote: 48 }).isCorrect).toBe(true);
  });

  it('explains a played note in the wrong octave', () => {
    expect(gradeAnswer(question, { midiNote: 60 }).explanation).toContain(
      'You played **C**, but a higher one',
    );
  });

  it('measures a wrong interval from the marked note', () => {
    const intervalQuestion = generateQuestion('tapInterval', { intervals: ['5P'] });
    const [{ string, fret }] = intervalQuestion.figure.markers;
    expect(
      gradeAnswer(intervalQuestion, { position: { string: string - 1, fret } }).explanation,
    ).toContain('**5 half steps above** the marked note');
  });
});

describe('choice input', () => {
  it('says what the chosen option would mean', () => {
    const question = generateQuestion('chooseCapo', {
      keys: ['Bb'],
      shapeKeys: ['G'],
      clue: 'shapes',
    });
    const { id } = question.input.options.find(({ label }) =>
      ['A shapes', 'C shapes'].includes(label),
    );
    const soundingKey = { 'A shapes': 'C major', 'C shapes': 'E♭ major' }[id];
    expect(gradeAnswer(question, { optionId: id }).explanation).toContain(
      `You chose **${id}**. That would sound in ${soundingKey}.`,
    );
  });
});

describe('multiSelect input', () => {
  const question = generateQuestion('buildChord', { chords: 'Cm' });

  it('accepts C, E♭ and G for Cm in any order', () => {
    expect(gradeAnswer(question, { optionIds: ['G', 'C', 'E♭'] }).isCorrect).toBe(true);
  });

  it('names the extra and the missing note', () => {
    expect(gradeAnswer(question, { optionIds: ['C', 'E', 'G'] }).explanation).toContain(
      '**E** does not belong. **E♭** is missing.',
    );
  });

  it('rejects a superset of the chord', () => {
    expect(gradeAnswer(question, { optionIds: ['C', 'E♭', 'G', 'B'] }).isCorrect).toBe(false);
  });
});

describe('sequence input', () => {
  const question = generateQuestion('buildScale', { scales: ['majorPentatonic'], roots: ['D'] });

  it('names the first wrong item', () => {
    expect(gradeAnswer(question, { optionIds: ['D', 'E', 'F', 'B', 'A'] }).explanation).toContain(
      'After E you put **F**, where **F♯** belongs.',
    );
  });

  it('rejects an incomplete sequence', () => {
    expect(gradeAnswer(question, { optionIds: ['D', 'E'] }).isCorrect).toBe(false);
  });
});

describe('rhythm input', () => {
  const createRhythmQuestion = (bpm) =>
    generateQuestion('tapRhythm', { patterns: ['x-xxx-x-'], tempos: [bpm] });
  const question = createRhythmQuestion(70);
  const { targetTimesMs } = question.input;
  const gradeOffsets = (offsetsMs) =>
    gradeAnswer(question, {
      tapTimesMs: targetTimesMs.map((timeMs, index) => timeMs + offsetsMs[index]),
    });

  it('accepts uneven taps with a constant latency of 200 ms', () => {
    expect(gradeOffsets([200, 260, 130, 280, 170]).isCorrect).toBe(true);
  });

  it('ignores taps during the count-in', () => {
    const countInTimesMs = question.input.audio.clicks.timesMs.slice(0, 4);
    const tapTimesMs = [...countInTimesMs, ...targetTimesMs].map((timeMs) => timeMs + 100);
    expect(gradeAnswer(question, { tapTimesMs }).isCorrect).toBe(true);
  });

  it('names the tap that was early', () => {
    expect(gradeOffsets([0, 0, -220, 0, 0]).explanation).toContain('tap 3 came early');
  });

  it('counts the taps if one is missing', () => {
    expect(gradeAnswer(question, { tapTimesMs: targetTimesMs.slice(1) }).explanation).toContain(
      'You made 4 taps',
    );
  });

  it.each([50, 70, 100])('rejects a rhythm that is one eighth note late at %i BPM', (bpm) => {
    const tempoQuestion = createRhythmQuestion(bpm);
    const tapTimesMs = tempoQuestion.input.targetTimesMs.map((timeMs) => timeMs + 30000 / bpm);
    expect(gradeAnswer(tempoQuestion, { tapTimesMs }).isCorrect).toBe(false);
  });
});
