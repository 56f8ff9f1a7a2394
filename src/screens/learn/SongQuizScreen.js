import { EmptyView } from '../../components/ui/EmptyView';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useChart } from '../../hooks/useChart';
import { DEFAULT_PASS_SCORE } from '../../lib/learning/lessonSchema';
import { getRoundResult } from '../../lib/learning/progress/roundResult';
import { generateSongQuiz } from '../../lib/learning/songQuiz';
import { RoundResult } from './round/RoundResult';
import { RoundRunner } from './round/RoundRunner';
import { useRound } from './round/useRound';

/** Questions on the song `route.params.songId`. The round counts for the streak only. */
export function SongQuizScreen({ route, navigation }) {
  const song = useAppStore('songs', ({ songsById }) => songsById.get(route.params.songId));
  const chart = useChart(song);
  const { recordPractice } = useStoreActions('practiceDays');
  const round = useRound({
    generateQuestions: (seed) => generateSongQuiz(chart, seed),
    saveRound: recordPractice,
  });

  if (round.questions.length === 0) {
    return (
      <Screen>
        <ScreenHeader title="Song quiz" subtitle={song.title} isModal />
        <ScreenBody>
          <EmptyView
            icon="help-circle-outline"
            title="No chords to ask about"
            message="Add some chords to this song, and the quiz will ask about its key and how they are built."
            action={{
              label: 'Edit the song',
              onPress: () => navigation.replace('SongEditor', { songId: song.id }),
            }}
          />
        </ScreenBody>
      </Screen>
    );
  }

  function renderResult() {
    const { hasPassed } = getRoundResult(round.outcomes, DEFAULT_PASS_SCORE);
    return (
      <RoundResult
        round={round}
        isSuccess={hasPassed}
        ringLabel="Song quiz"
        title={hasPassed ? 'You know this song' : 'Getting to know it'}
        message={song.title}
        primaryAction={{ label: 'Back to the song', onPress: () => navigation.goBack() }}
        secondaryAction={{ label: 'Quiz me again', onPress: round.restartRound }}
      />
    );
  }
  return <RoundRunner round={round} renderResult={renderResult} />;
}
