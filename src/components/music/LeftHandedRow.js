import { useSetting } from '../../hooks/useSetting';
import { SwitchRow } from '../ui/SwitchRow';

export function LeftHandedRow() {
  const [isLeftHanded, saveIsLeftHanded] = useSetting('isLeftHanded');
  return (
    <SwitchRow
      title="Left-handed"
      subtitle="Mirrors the diagrams"
      isOn={isLeftHanded}
      onChange={saveIsLeftHanded}
    />
  );
}
