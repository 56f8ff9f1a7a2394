import { useSetting } from '../hooks/useSetting';
import { SwitchRow } from './ui/SwitchRow';

/** A SwitchRow for the boolean field `name` of settingsSchema. */
export function SettingSwitch({ name, ...rowProps }) {
  const [isOn, saveIsOn] = useSetting(name);
  return <SwitchRow isOn={isOn} onChange={saveIsOn} {...rowProps} />;
}
