import { useRef } from 'react';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Column } from './Stack';

const CHECKMARK = <Icon name="checkmark" color="accentText" size="lg" />;

/**
 * A menu. Each action is `{ label, subtitle, icon, isDestructive, isSelected, onPress }`, and falsy
 * entries are skipped. `onPress` runs after the sheet has closed, so it may open another one.
 */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  const chosenActionRef = useRef(null);

  function handleChoose(action) {
    chosenActionRef.current = action;
    onClose();
  }

  function handleClosed() {
    chosenActionRef.current?.onPress();
    chosenActionRef.current = null;
  }

  return (
    <BottomSheet onClose={onClose} onClosed={handleClosed} {...sheetProps}>
      <Column>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.subtitle}
            icon={action.icon}
            iconColor={action.isDestructive ? 'error' : undefined}
            titleColor={action.isDestructive ? 'error' : undefined}
            trailing={action.isSelected ? CHECKMARK : null}
            aria-selected={action.isSelected}
            onPress={() => handleChoose(action)}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}
