import { ChartFigure } from './ChartFigure';
import { ChordsFigure } from './ChordsFigure';
import { FretboardFigure } from './FretboardFigure';
import { RhythmFigure } from './RhythmFigure';
import { RowFigure } from './RowFigure';
import { SoundsFigure } from './SoundsFigure';

const FIGURE_COMPONENTS = {
  fretboard: FretboardFigure,
  chords: ChordsFigure,
  sounds: SoundsFigure,
  row: RowFigure,
  rhythm: RhythmFigure,
  chart: ChartFigure,
};

/**
 * Draws a `figure` (docs/lesson-format.md) that sounds through `player` from useLessonAudio. With
 * `isInQuestion` it reveals nothing beyond what the figure states.
 */
export function Figure({ figure, player, isInQuestion = false }) {
  const FigureComponent = FIGURE_COMPONENTS[figure.kind];
  return <FigureComponent figure={figure} player={player} isInQuestion={isInQuestion} />;
}
