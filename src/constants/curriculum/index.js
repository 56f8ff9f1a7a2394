import { sixOpenStrings } from './notes/01-sixOpenStrings';
import { sevenLetters } from './notes/02-sevenLetters';
import { oneFretTwoFrets } from './notes/03-oneFretTwoFrets';
import { sharpsAndFlats } from './notes/04-sharpsAndFlats';
import { inTune } from './notes/05-inTune';
import { yourFirstWords } from './notes/06-yourFirstWords';
import { thePulse } from './rhythm/07-thePulse';
import { bars } from './rhythm/08-bars';
import { longShortSilent } from './rhythm/09-longShortSilent';
import { downAndUp } from './rhythm/10-downAndUp';
import { readingAChart } from './rhythm/11-readingAChart';
import { theShapeOfASong } from './rhythm/12-theShapeOfASong';
import { homePosition } from './fretboard/13-homePosition';
import { theEStrings } from './fretboard/14-theEStrings';
import { theAString } from './fretboard/15-theAString';
import { octaveShortcuts } from './fretboard/16-octaveShortcuts';
import { theBStringShift } from './fretboard/17-theBStringShift';
import { oneNoteEverywhere } from './fretboard/18-oneNoteEverywhere';
import { measuringDistance } from './intervals/19-measuringDistance';
import { twoKindsOfThird } from './intervals/20-twoKindsOfThird';
import { fourthsAndFifths } from './intervals/21-fourthsAndFifths';
import { theTritone } from './intervals/22-theTritone';
import { sixthsAndSevenths } from './intervals/23-sixthsAndSevenths';
import { upsideDown } from './intervals/24-upsideDown';
import { theMajorRecipe } from './scales/25-theMajorRecipe';
import { notesAsNumbers } from './scales/26-notesAsNumbers';
import { aMovableScale } from './scales/27-aMovableScale';
import { naturalMinor } from './scales/28-naturalMinor';
import { fiveNoteScales } from './scales/29-fiveNoteScales';
import { theBlueNote } from './scales/30-theBlueNote';
import { majorTriads } from './chords/31-majorTriads';
import { minorTriads } from './chords/32-minorTriads';
import { diminishedAndAugmented } from './chords/33-diminishedAndAugmented';
import { sevenths } from './chords/34-sevenths';
import { susAddAndSlash } from './chords/35-susAddAndSlash';
import { movableShapes } from './chords/36-movableShapes';
import { keysAndTheCircle } from './keys/37-keysAndTheCircle';
import { theChordFamily } from './keys/38-theChordFamily';
import { awayAndHome } from './keys/39-awayAndHome';
import { everydayPhrases } from './keys/40-everydayPhrases';
import { minorKeys } from './keys/41-minorKeys';
import { nameTheKey } from './keys/42-nameTheKey';
import { chartsInNumbers } from './transposing/43-chartsInNumbers';
import { aNewKey } from './transposing/44-aNewKey';
import { sameShapesHigherSound } from './transposing/45-sameShapesHigherSound';
import { sameSoundEasierShapes } from './transposing/46-sameSoundEasierShapes';
import { playingWithOthers } from './transposing/47-playingWithOthers';
import { readyForTheStage } from './transposing/48-readyForTheStage';

export const COURSE_UNITS = [
  { number: 1, title: 'The alphabet', subject: 'Notes' },
  { number: 2, title: 'Pace', subject: 'Rhythm and charts' },
  { number: 3, title: 'The page', subject: 'The fretboard' },
  { number: 4, title: 'Syllables', subject: 'Intervals' },
  { number: 5, title: 'Vocabulary', subject: 'Scales' },
  { number: 6, title: 'Words', subject: 'Chords' },
  { number: 7, title: 'Sentences', subject: 'Keys and progressions' },
  { number: 8, title: 'Translation', subject: 'Transposing and capo' },
];

export const COURSE_LESSONS = [
  sixOpenStrings,
  sevenLetters,
  oneFretTwoFrets,
  sharpsAndFlats,
  inTune,
  yourFirstWords,
  thePulse,
  bars,
  longShortSilent,
  downAndUp,
  readingAChart,
  theShapeOfASong,
  homePosition,
  theEStrings,
  theAString,
  octaveShortcuts,
  theBStringShift,
  oneNoteEverywhere,
  measuringDistance,
  twoKindsOfThird,
  fourthsAndFifths,
  theTritone,
  sixthsAndSevenths,
  upsideDown,
  theMajorRecipe,
  notesAsNumbers,
  aMovableScale,
  naturalMinor,
  fiveNoteScales,
  theBlueNote,
  majorTriads,
  minorTriads,
  diminishedAndAugmented,
  sevenths,
  susAddAndSlash,
  movableShapes,
  keysAndTheCircle,
  theChordFamily,
  awayAndHome,
  everydayPhrases,
  minorKeys,
  nameTheKey,
  chartsInNumbers,
  aNewKey,
  sameShapesHigherSound,
  sameSoundEasierShapes,
  playingWithOthers,
  readyForTheStage,
];
