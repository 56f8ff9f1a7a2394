import { FingeringDiagram } from '../../../components/music/FingeringDiagram';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Stack';
import { useSetting } from '../../../hooks/useSetting';
import { getSoundAudio } from '../../../lib/learning/audio';
import { describeFingering, getFingerings } from '../../../lib/music/fingerings';
import { formatAccidentals } from '../../../lib/music/notes';
import { Tile, WRAPPING } from '../common/Tile';

const SINGLE_DIAGRAM_WIDTH = 160;
const DIAGRAM_WIDTH = 112;

export function ChordsFigure({ figure: { symbols, hidesNames }, player }) {
  const [isLeftHanded] = useSetting('isLeftHanded');

  function renderChord(symbol, index) {
    const [fingering] = getFingerings(symbol);
    const name = hidesNames ? 'Hear it' : formatAccidentals(symbol);
    const audioKey = `chord-${index}`;
    const isPlaying = player.playingKey === audioKey;
    return (
      <Tile
        key={audioKey}
        tint={isPlaying && 'accentText'}
        accessibilityLabel={`${name}. ${describeFingering(fingering)}`}
        onPress={() => player.playAudio(getSoundAudio({ chords: symbol }), audioKey)}
      >
        <Row gap="xs">
          <AppText variant={hidesNames ? 'captionStrong' : 'heading'} color="accentText">
            {name}
          </AppText>
          <Icon name="volume-medium" size="sm" color="textSecondary" />
        </Row>
        <FingeringDiagram
          fingering={fingering}
          width={symbols.length === 1 ? SINGLE_DIAGRAM_WIDTH : DIAGRAM_WIDTH}
          isHighlighted={isPlaying}
          isMirrored={isLeftHanded}
        />
      </Tile>
    );
  }

  return (
    <Row gap="sm" justify="center" style={WRAPPING}>
      {symbols.map(renderChord)}
    </Row>
  );
}
