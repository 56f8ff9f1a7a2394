import { AppText } from '../../../components/ui/AppText';
import { ListRow } from '../../../components/ui/ListRow';
import { Stepper } from '../../../components/ui/Stepper';
import { MAX_TRANSPOSE } from '../../../constants/music';
import { sizes } from '../../../constants/tokens';
import { formatSignedNumber } from '../../../lib/format';
import { formatAccidentals } from '../../../lib/music/notes';

export function RecordingKeyRow({ alignment: { draft, recordingKey, changeDraft } }) {
  const offset = draft.trackKeyOffset;
  const stepper = (
    <Stepper
      label="the recording’s key"
      value={offset}
      minimum={-MAX_TRANSPOSE}
      maximum={MAX_TRANSPOSE}
      onChange={(trackKeyOffset) => changeDraft({ trackKeyOffset })}
    >
      <AppText
        variant="heading"
        align="center"
        aria-live="polite"
        style={{ minWidth: sizes.iconCircle }}
      >
        {formatAccidentals(recordingKey)}
      </AppText>
    </Stepper>
  );
  const subtitle =
    offset === 0 ? 'Same as the chart' : `${formatSignedNumber(offset)} from the chart`;
  return <ListRow title="Recording’s key" subtitle={subtitle} trailing={stepper} />;
}
