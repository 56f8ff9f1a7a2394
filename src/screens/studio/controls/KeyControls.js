import { CapoPicker } from '../../../components/music/CapoPicker';
import { EasierShapes } from '../../../components/music/EasierShapes';
import { KeyShiftControl } from '../../../components/music/KeyShiftControl';
import { CardList } from '../../../components/ui/Card';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { formatAccidentals } from '../../../lib/music/notes';

export function KeyControls({ studio }) {
  const { song, chart, keepsShapes, saveKeepsShapes, saveSong, shiftKey } = studio;
  const capoText = song.capo === 0 ? 'No capo' : `Fret ${song.capo}`;
  return (
    <>
      <SectionLabel label="Key" />
      <KeyShiftControl
        transpose={song.transpose}
        soundingKey={chart.soundingKey}
        onChange={(transpose) => shiftKey(transpose - song.transpose)}
      />
      <CardList>
        <SwitchRow
          title="Keep my shapes"
          subtitle="The capo moves when the key does"
          isOn={keepsShapes}
          onChange={saveKeepsShapes}
        />
      </CardList>
      <SectionLabel
        label="Capo"
        value={`${capoText} · ${formatAccidentals(chart.shapeKey)} shapes`}
      />
      <CapoPicker capo={song.capo} onChange={(capo) => saveSong({ capo })} />
      <EasierShapes chart={chart} capo={song.capo} onChange={(capo) => saveSong({ capo })} />
    </>
  );
}
