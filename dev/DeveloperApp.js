import { useState, useSyncExternalStore } from 'react';
import { Button, Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { App } from '../App';
import { colorSchemes, spacingScale } from '../src/constants/tokens';
import { CONTROL_OPTIONS } from './standIns/createDeveloperControls';

const colors = colorSchemes.dark;

function ControlRow({ name, controls }) {
  const selectedValue = useStore(controls, (state) => state[name]);
  return (
    <View style={styles.row}>
      <Text style={styles.name}>{name}</Text>
      {CONTROL_OPTIONS[name].map((value) => (
        <Button
          key={value}
          title={value}
          disabled={value === selectedValue}
          onPress={() => controls.setState({ [name]: value })}
        />
      ))}
    </View>
  );
}

/** The app with a developer menu, opened by the handle at the left edge, that drives the stand-ins. */
export function DeveloperApp({ services, controls }) {
  const hasLoadedControls = useSyncExternalStore(
    controls.persist.onFinishHydration,
    controls.persist.hasHydrated,
  );
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [launchCount, setLaunchCount] = useState(1);

  function restartApp() {
    setIsMenuVisible(false);
    setLaunchCount(launchCount + 1);
  }

  if (!hasLoadedControls) return null;
  return (
    <View style={styles.root}>
      <App key={launchCount} services={services} />
      <Pressable
        testID="developer-handle"
        role="button"
        aria-label="Developer menu"
        hitSlop={spacingScale.sm}
        onPress={() => setIsMenuVisible(true)}
        style={styles.handle}
      />
      <Modal visible={isMenuVisible} onRequestClose={() => setIsMenuVisible(false)}>
        <ScrollView style={styles.root} contentContainerStyle={styles.menu}>
          {Object.keys(CONTROL_OPTIONS).map((name) => (
            <ControlRow key={name} name={name} controls={controls} />
          ))}
          <Button title="Restart the app (applies the tier)" onPress={restartApp} />
          <Button title="Return to the app" onPress={() => setIsMenuVisible(false)} />
        </ScrollView>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
  handle: {
    position: 'absolute',
    left: 0,
    top: '50%',
    width: 6,
    height: 44,
    backgroundColor: colors.warning,
  },
  menu: { gap: spacingScale.lg, padding: spacingScale.lg, paddingTop: 2 * spacingScale.xxl },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacingScale.sm },
  name: { width: '100%', color: colors.text },
});
