import { Platform, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { radii, sizes, spacingScale } from '../constants/tokens';
import { useAppStore } from '../contexts/StoresContext';
import { useStyles } from '../hooks/useStyles';
import { hasFeature } from '../lib/plans/entitlements';
import { TABS } from './tabs';

const MAX_TAB_WIDTH = 132;
// iOS has no trait for the role "tab". VoiceOver derives it from a parent with the tab bar trait.
const TAB_LIST_ROLE = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles(createStyles);
  const tier = useAppStore('plan', (plan) => plan.tier);
  return (
    <View
      {...TAB_LIST_ROLE}
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {TABS.map(({ name, icon, feature }, index) => {
        const isActive = state.index === index;
        const isLocked = Boolean(feature) && !hasFeature(tier, feature);
        const color = isActive ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            accessibilityLabel={isLocked ? `${name}, needs Premium` : name}
            onPress={() =>
              isLocked ? navigation.navigate('Plans', { feature }) : navigation.navigate(name)
            }
            style={styles.tab}
          >
            <View>
              <Icon name={isActive ? icon : `${icon}-outline`} size="lg" color={color} />
              {isLocked && (
                <View style={styles.lock}>
                  <Icon name="lock-closed" size="xs" />
                </View>
              )}
            </View>
            <AppText variant="micro" color={color} numberOfLines={1} allowFontScaling={false}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceElevated,
  },
  tab: {
    flex: 1,
    maxWidth: MAX_TAB_WIDTH,
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  lock: {
    position: 'absolute',
    top: -spacingScale.xs,
    right: -spacingScale.md,
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
});
