import { View } from 'react-native';
import { spacingScale } from '../../constants/tokens';

/** Lays children out vertically. `gap` is a key of spacingScale; `isFlexible` fills the parent. */
export function Column({ gap, align, isFlexible = false, style, ...viewProps }) {
  return (
    <View
      style={[{ gap: spacingScale[gap], alignItems: align }, isFlexible && FLEXIBLE, style]}
      {...viewProps}
    />
  );
}

/** Lays children out horizontally, centred vertically unless `align` is given. */
export function Row({ align = 'center', justify, style, ...columnProps }) {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', justifyContent: justify }, style]}
      {...columnProps}
    />
  );
}

/** The style of a child that shares the free space of its Row or Column. */
export const FLEXIBLE = { flex: 1 };
