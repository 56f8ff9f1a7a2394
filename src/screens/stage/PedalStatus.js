import { AppText } from '../../components/ui/AppText';
import { FeaturedCard } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { Column, Row } from '../../components/ui/Stack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatKeyName, PEDAL_ACTIONS } from '../../lib/stage/pedals';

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

/** Asks for a press while `learnedAction` is set, and otherwise says what `lastKey` does. */
export function PedalStatus({ learnedAction, lastKey, bindings }) {
  const status = getStatus({ learnedAction, lastKey, bindings });
  useAnnouncement(`${status.title}. ${status.message}`);
  return (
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
  );
}
