import { stageFontSizes } from '../../constants/tokens';
import { useSetting } from '../../hooks/useSetting';
import { useStageFontSize } from '../../hooks/useStageFontSize';
import { findFloorIndex } from '../../lib/numbers';
import { SettingSwitch } from '../SettingSwitch';
import { AppText } from '../ui/AppText';
import { CardList } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Stepper } from '../ui/Stepper';

const THEME_OPTIONS = [
  { value: 'night', label: 'Night' },
  { value: 'lowLight', label: 'Low light' },
  { value: 'daylight', label: 'Daylight' },
];

function StageFontSizeRow() {
  const [fontSize, saveFontSize] = useStageFontSize();
  const stepper = (
    <Stepper
      label="stage text size"
      value={findFloorIndex(stageFontSizes, fontSize, Number)}
      minimum={0}
      maximum={stageFontSizes.length - 1}
      onChange={(index) => saveFontSize(stageFontSizes[index])}
    >
      <AppText variant="heading" isTabular aria-live="polite">
        {fontSize}
      </AppText>
    </Stepper>
  );
  return <ListRow title="Stage text size" trailing={stepper} />;
}

/** The settings of gig mode. With `onOpenPedals` they end in a row that calls it. */
export function StageSettings({ onOpenPedals }) {
  const [theme, saveTheme] = useSetting('stageTheme');
  return (
    <>
      <SegmentedControl
        accessibilityLabel="Stage theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={saveTheme}
      />
      <CardList>
        <StageFontSizeRow />
        <SettingSwitch
          name="playsStageTracks"
          title="Play backing tracks"
          subtitle="A song’s track starts with its chart"
        />
        <SettingSwitch
          name="hasStageCountIn"
          title="Count in"
          subtitle="One silent bar before each song"
        />
        <SettingSwitch
          name="startsSongsAutomatically"
          title="Start automatically"
          subtitle="A song plays as soon as it opens"
        />
        {onOpenPedals && (
          <ListRow title="Pedals" subtitle="Choose what each pedal does" onPress={onOpenPedals} />
        )}
      </CardList>
    </>
  );
}
