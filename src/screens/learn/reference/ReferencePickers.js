import { ChoiceGrid } from '../../../components/ui/ChoiceGrid';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { Column } from '../../../components/ui/Stack';
import { REFERENCE_ROOTS } from '../../../lib/learning/reference';
import { ChipGroup } from '../common/ChipGroup';

export function ReferencePickers({ root, onChangeRoot, typeLabel, types, type, onChangeType }) {
  return (
    <Column gap="md">
      <SectionLabel label="Root" />
      <ChoiceGrid
        accessibilityLabel="Root"
        options={REFERENCE_ROOTS}
        value={root}
        onChange={onChangeRoot}
      />
      <SectionLabel label={typeLabel} />
      <ChipGroup
        accessibilityLabel={typeLabel}
        options={types}
        selectedValues={[type]}
        onPressValue={onChangeType}
      />
    </Column>
  );
}
