import { useState } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { CardList, FeaturedCard } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListRow } from '../../components/ui/ListRow';
import { Screen, ScreenBody, ScreenFooter } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { Column, FLEXIBLE, Row } from '../../components/ui/Stack';
import { useServices } from '../../contexts/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSetting } from '../../hooks/useSetting';
import {
  DEFAULT_PEDAL_BINDINGS,
  formatKeyName,
  getBoundKeys,
  PEDAL_ACTIONS,
  unbindAction,
} from '../../lib/stage/pedals';

function getStatus({ learnedAction, lastKey, bindings }) {
  if (learnedAction)
    return {
      icon: 'radio-button-on',
      color: 'warning',
      title: 'Press your pedal',
      message: `It will become “${PEDAL_ACTIONS[learnedAction]}”.`,
    };
  if (!lastKey)
    return {
      icon: 'bluetooth',
      title: 'Try your pedal',
      message: 'Pair it in your device’s Bluetooth settings, then press it to see what it does.',
    };
  const action = bindings[lastKey];
  return {
    icon: action ? 'checkmark' : 'help',
    color: action ? 'success' : 'warning',
    title: PEDAL_ACTIONS[action] ?? 'No action yet',
    message: `This pedal sends ${formatKeyName(lastKey)}. ${action ? 'To change what it does, choose' : 'Choose'} an action below.`,
  };
}

// The prompt is part of the screen, because a modal would take the keys from the listener.
export function PedalsScreen() {
  const { PedalListener } = useServices().pedals;
  const [bindings, saveBindings] = useSetting('pedalBindings');
  const [learnedAction, setLearnedAction] = useState(null);
  const [lastKey, setLastKey] = useState(null);
  const status = getStatus({ learnedAction, lastKey, bindings });
  useAnnouncement(`${status.title}. ${status.message}`);

  function finishLearning(nextBindings) {
    setLearnedAction(null);
    saveBindings(nextBindings);
  }

  function handleKeyPress(key) {
    setLastKey(key);
    if (learnedAction) finishLearning({ ...bindings, [key]: learnedAction });
  }

  return (
    <Screen>
      <ScreenHeader title="Pedals" />
      <PedalListener onKeyPress={handleKeyPress} />
      <ScreenFooter>
        <FeaturedCard>
          <Row role="status" aria-live="polite" gap="md">
            <IconCircle name={status.icon} color={status.color} />
            <Column isFlexible>
              <AppText variant="heading">{status.title}</AppText>
              <AppText variant="caption" color="textSecondary">
                {status.message}
              </AppText>
            </Column>
          </Row>
        </FeaturedCard>
      </ScreenFooter>
      <ScreenBody>
        <SectionLabel label="Actions" />
        <CardList>
          {Object.entries(PEDAL_ACTIONS).map(([action, label]) => (
            <ListRow
              key={action}
              title={label}
              subtitle={getBoundKeys(bindings, action).map(formatKeyName).join(', ') || 'No pedal'}
              trailing={
                action === learnedAction ? <Badge label="Listening" color="warning" /> : undefined
              }
              onPress={() => setLearnedAction(action)}
            />
          ))}
        </CardList>
        <AppText variant="caption" color="textSecondary">
          Moving past the end of a chart leads to the next song. A song change always takes two
          presses, so a stray one is harmless.
        </AppText>
        <Button
          label="Restore the default pedals"
          variant="plain"
          onPress={() => finishLearning(DEFAULT_PEDAL_BINDINGS)}
        />
      </ScreenBody>
      {learnedAction && (
        <ScreenFooter>
          <Row gap="sm">
            <Button
              label="No pedal"
              variant="raised"
              style={FLEXIBLE}
              onPress={() => finishLearning(unbindAction(bindings, learnedAction))}
            />
            <Button
              label="Cancel"
              variant="raised"
              style={FLEXIBLE}
              onPress={() => setLearnedAction(null)}
            />
          </Row>
        </ScreenFooter>
      )}
    </Screen>
  );
}
