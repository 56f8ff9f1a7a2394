import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FeaturedCard } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { Column, FLEXIBLE, Row } from '../../components/ui/Stack';
import { useServices } from '../../contexts/ServicesContext';
import { useRunAction } from '../../hooks/useRunAction';

const PROBLEMS = {
  refused: {
    title: 'The microphone is off',
    message:
      'Allow the microphone in Settings so the tuner can hear your guitar. Nothing is recorded.',
  },
  unavailable: {
    title: 'The microphone isn’t available',
    message: 'A call or another app may be using it. End that, then try again.',
  },
};

/** Explains a `status` of usePitch that is a key of PROBLEMS. */
export function MicrophoneProblem({ status, onRetry }) {
  const { microphone } = useServices();
  const runAction = useRunAction();
  const { title, message } = PROBLEMS[status];
  return (
    <FeaturedCard>
      <Column role="alert" gap="sm">
        <Row gap="md">
          <IconCircle name="mic-off" color="warning" />
          <AppText role="heading" variant="heading" style={FLEXIBLE}>
            {title}
          </AppText>
        </Row>
        <AppText color="textSecondary">{message}</AppText>
      </Column>
      <Row gap="sm">
        {status === 'refused' && (
          <Button
            label="Open Settings"
            isCompact
            style={FLEXIBLE}
            onPress={() => runAction(microphone.openSettings)}
          />
        )}
        <Button label="Try again" variant="raised" isCompact style={FLEXIBLE} onPress={onRetry} />
      </Row>
    </FeaturedCard>
  );
}
