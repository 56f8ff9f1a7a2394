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

export const COURSE_UNITS = [
  { number: 1, title: 'The alphabet', subject: 'Notes' },
  { number: 2, title: 'Pace', subject: 'Rhythm and charts' },
  { number: 3, title: 'The page', subject: 'The fretboard' },
  { number: 4, title: 'Syllables', subject: 'Intervals' },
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
];
