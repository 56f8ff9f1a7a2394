import { TextSizeRow } from '../../components/music/TextSizeRow';
import { CardList } from '../../components/ui/Card';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useSetting } from '../../hooks/useSetting';

const APPEARANCE_OPTIONS = [
  { value: 'dark', label: 'Dark', icon: 'moon' },
  { value: 'light', label: 'Light', icon: 'sunny' },
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
];

export function DisplaySection() {
  const [appearance, saveAppearance] = useSetting('appearance');
  const [hasHaptics, saveHasHaptics] = useSetting('hasHaptics');
  return (
    <>
      <SectionLabel label="Display" />
      <SegmentedControl
        accessibilityLabel="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={saveAppearance}
      />
      <CardList>
        <TextSizeRow />
        <SwitchRow
          title="Haptics"
          subtitle="A light tap when you press a control"
          isOn={hasHaptics}
          onChange={saveHasHaptics}
        />
      </CardList>
    </>
  );
}
