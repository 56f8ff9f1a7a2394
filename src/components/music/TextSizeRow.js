import { chartFontSizes } from '../../constants/tokens';
import { useChartFontSize } from '../../hooks/useChartFontSize';
import { findFloorIndex } from '../../lib/numbers';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Stepper } from '../ui/Stepper';

/** The setting for the text size of the studio's chart. */
export function TextSizeRow() {
  const [fontSize, saveFontSize] = useChartFontSize();
  const stepIndex = findFloorIndex(chartFontSizes, fontSize, (size) => size);
  const stepper = (
    <Stepper
      label="text size"
      value={stepIndex}
      minimum={0}
      maximum={chartFontSizes.length - 1}
      onChange={(index) => saveFontSize(chartFontSizes[index])}
    >
      <AppText variant="heading" isTabular aria-live="polite">
        {fontSize}
      </AppText>
    </Stepper>
  );
  return <ListRow title="Chart text size" trailing={stepper} />;
}
