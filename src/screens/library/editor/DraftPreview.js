import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { ChartView } from '../../../components/music/chart/ChartView';
import { KeySummary } from '../../../components/music/KeySummary';
import { AppText } from '../../../components/ui/AppText';
import { EmptyView, ErrorView } from '../../../components/ui/EmptyView';
import { defaultChartFontSizes } from '../../../constants/tokens';
import { formatCount } from '../../../lib/format';
import { buildFormChart } from '../../../lib/library/songForm';
import { useSettledText } from './useSettledText';

const CHART_FIELD_NAMES = ['chordPro', 'originalKey', 'timeSig', 'capo', 'writtenCapo'];

/** The chart of the form's current values, as the studio will show it. */
export function DraftPreview({ control, transpose }) {
  const [typedText, originalKey, timeSig, capo, writtenCapo] = useWatch({
    control,
    name: CHART_FIELD_NAMES,
  });
  // The keystroke is shown first, and the next one interrupts the rendering of the preview.
  const chordPro = useDeferredValue(useSettledText(typedText));
  const { value: chart, error } = useMemo(
    () => buildFormChart({ chordPro, originalKey, timeSig, capo, writtenCapo, transpose }),
    [chordPro, originalKey, timeSig, capo, writtenCapo, transpose],
  );
  if (error) return <ErrorView title="No preview" message={error.message} />;
  if (chart.lines.length === 0) {
    return (
      <EmptyView
        icon="musical-notes-outline"
        title="Nothing to preview"
        message="Write the lyrics in Chart, and put each chord in brackets before its syllable."
      />
    );
  }
  return (
    <>
      <AppText variant="caption" color="textSecondary" align="center">
        <KeySummary chart={chart} capo={capo} /> · {formatCount(chart.bars.length, 'bar')}
      </AppText>
      <ChartView chart={chart} fontSize={defaultChartFontSizes.phone} />
    </>
  );
}
