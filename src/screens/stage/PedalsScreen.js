import { useState } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Screen, ScreenBody, ScreenFooter } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { SplitPanes } from '../../components/ui/SplitPanes';
import { FLEXIBLE, Row } from '../../components/ui/Stack';
import { useServices } from '../../contexts/ServicesContext';
import { useSetting } from '../../hooks/useSetting';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  DEFAULT_PEDAL_BINDINGS,
  formatKeyName,
  getBoundKeys,
  PEDAL_ACTIONS,
  unbindAction,
} from '../../lib/stage/pedals';
import { PedalStatus } from './PedalStatus';

// The prompt is part of the screen, because a modal would take the keys from the listener.
export function PedalsScreen() {
  const { PedalListener } = useServices().pedals;
  const [bindings, saveBindings] = useSetting('pedalBindings');
  const [learnedAction, setLearnedAction] = useState(null);
  const [lastKey, setLastKey] = useState(null);
  const { isSplit } = useWindowLayout();

  function finishLearning(nextBindings) {
    setLearnedAction(null);
    saveBindings(nextBindings);
  }

  function handleKeyPress(key) {
    setLastKey(key);
    if (learnedAction) finishLearning({ ...bindings, [key]: learnedAction });
  }

  const actionList = (
    <>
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
    </>
  );

  return (
    <Screen>
      <ScreenHeader title="Pedals" />
      <PedalListener onKeyPress={handleKeyPress} />
      <SplitPanes secondPane={isSplit && <ScreenBody>{actionList}</ScreenBody>}>
        <ScreenFooter>
          <PedalStatus learnedAction={learnedAction} lastKey={lastKey} bindings={bindings} />
        </ScreenFooter>
        <ScreenBody>
          {!isSplit && actionList}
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
      </SplitPanes>
    </Screen>
  );
}
