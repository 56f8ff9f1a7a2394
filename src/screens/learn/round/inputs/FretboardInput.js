import { Fretboard } from '../../../../components/music/fretboard/Fretboard';
import { Column } from '../../../../components/ui/Stack';
import { getMidiNote, getPositionName } from '../../../../lib/learning/fretboard';
import { resolveTappedPosition } from '../../../../lib/learning/fretboardGrading';
import { listFrets, createBoardMarkers } from '../../figures/figureMarkers';
import { MicrophoneAnswer } from './MicrophoneAnswer';

const MIN_LAST_FRET = 3;

function listRevealedMarkers({ question, answer, isCorrect }) {
  const createMarker = (position, tone) => ({
    ...position,
    tone,
    label: getPositionName(position),
  });
  const correctMarkers = question.input.correctPositions.map((position) =>
    createMarker(position, 'correct'),
  );
  return answer.position && !isCorrect
    ? [...correctMarkers, createMarker(answer.position, 'wrong')]
    : correctMarkers;
}

// A correct tap is already in view. Otherwise the position that the explanation describes comes first.
function listFocusedFrets(givenMarkers, outcome) {
  const tappedPosition = outcome?.answer.position;
  if (!outcome || (outcome.isCorrect && tappedPosition)) return listFrets(givenMarkers);
  const otherPositions = tappedPosition ? [...givenMarkers, tappedPosition] : givenMarkers;
  return [outcome.question.input.correctPositions[0].fret, ...listFrets(otherPositions)];
}

/** Takes a tap, or a note played on the guitar. Positions keep sounding after the answer is locked. */
export function FretboardInput({ question: { figure, input }, outcome, player, onAnswer }) {
  const givenMarkers = figure?.kind === 'fretboard' ? createBoardMarkers(figure.markers) : [];

  function handlePressPosition(tappedPosition) {
    const position = resolveTappedPosition(input, tappedPosition);
    player.playNotes([getMidiNote(position)]);
    onAnswer({ position });
  }

  return (
    <Column gap="md">
      <Fretboard
        lastFret={Math.max(input.maxFret, MIN_LAST_FRET)}
        markers={outcome ? [...givenMarkers, ...listRevealedMarkers(outcome)] : givenMarkers}
        focusedFrets={listFocusedFrets(givenMarkers, outcome)}
        highlightedString={input.highlightedString}
        hidesStringNames={input.hidesStringNames && !outcome}
        onPressPosition={handlePressPosition}
      />
      {!outcome && (
        <MicrophoneAnswer
          isPaused={player.playingKey !== null}
          onNote={(midiNote) => onAnswer({ midiNote })}
        />
      )}
    </Column>
  );
}
