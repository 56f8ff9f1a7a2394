import { ActionSheet } from '../../../components/ui/ActionSheet';
import { Notice } from '../../../components/ui/Notice';
import { useSheet } from '../../../hooks/useSheet';
import { CODE_PAGE_LABELS, getAmbiguousSample, switchCodePage } from '../../../lib/files/codePages';

/** Says that the `codePage` of `item` was guessed, and passes another reading to `onUpdate`. */
export function CodePageNotice({ item, onUpdate }) {
  const { openSheet, sheetProps } = useSheet();
  const sample = getAmbiguousSample(item.text, item.codePage);
  const actions = Object.entries(CODE_PAGE_LABELS).map(([codePage, label]) => ({
    label,
    subtitle: switchCodePage(sample, item.codePage, codePage),
    isSelected: codePage === item.codePage,
    onPress: () => onUpdate({ codePage, text: switchCodePage(item.text, item.codePage, codePage) }),
  }));
  return (
    <>
      <Notice
        icon="language"
        message={`This file does not name its alphabet, so it was read as ${CODE_PAGE_LABELS[item.codePage]}. Check these words: ${sample}`}
        action={{ label: 'Change', onPress: () => openSheet() }}
      />
      <ActionSheet title="Which spelling is right?" actions={actions} {...sheetProps} />
    </>
  );
}
