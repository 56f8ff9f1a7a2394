import { useState } from 'react';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Column, Row } from '../../components/ui/Stack';
import { ValueTile } from '../../components/ui/ValueTile';
import {
  getChordReference,
  getScaleReference,
  REFERENCE_CHORD_TYPES,
  REFERENCE_ROOTS,
  REFERENCE_SCALE_TYPES,
} from '../../lib/learning/reference';
import { SplitBody } from './common/SplitBody';
import { useIsBodySplit } from './hooks/useIsBodySplit';
import { ReferenceDetails } from './reference/ReferenceDetails';
import { ReferencePickers } from './reference/ReferencePickers';

const KINDS = [
  {
    value: 'chord',
    label: 'Chords',
    typeLabel: 'Chord',
    types: REFERENCE_CHORD_TYPES,
    getReference: getChordReference,
  },
  {
    value: 'scale',
    label: 'Scales',
    typeLabel: 'Scale',
    types: REFERENCE_SCALE_TYPES,
    getReference: getScaleReference,
  },
];

const getLabel = (options, value) => options.find((option) => option.value === value).label;

export function ReferenceScreen() {
  const isSplit = useIsBodySplit();
  const [kindValue, setKindValue] = useState(KINDS[0].value);
  const [root, setRoot] = useState(REFERENCE_ROOTS[0].value);
  const [typeByKind, setTypeByKind] = useState({});
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { typeLabel, types, getReference } = KINDS.find(({ value }) => value === kindValue);
  const type = typeByKind[kindValue] ?? types[0].value;
  const reference = getReference(root, type);

  const pickers = (
    <ReferencePickers
      root={root}
      onChangeRoot={setRoot}
      typeLabel={typeLabel}
      types={types}
      type={type}
      onChangeType={(value) => setTypeByKind({ ...typeByKind, [kindValue]: value })}
    />
  );
  const lead = (
    <Column gap="sm">
      <SegmentedControl
        accessibilityLabel="Look up"
        options={KINDS}
        value={kindValue}
        onChange={setKindValue}
      />
      {isSplit ? (
        pickers
      ) : (
        <Row gap="sm">
          <ValueTile
            label="Root"
            value={getLabel(REFERENCE_ROOTS, root)}
            valueColor="accentText"
            onPress={() => setIsSheetVisible(true)}
          />
          <ValueTile
            label={typeLabel}
            value={getLabel(types, type)}
            valueColor="accentText"
            onPress={() => setIsSheetVisible(true)}
          />
        </Row>
      )}
    </Column>
  );

  return (
    <Screen>
      <ScreenHeader title="Chords and scales" />
      <SplitBody isTopAligned lead={lead}>
        <ReferenceDetails reference={reference} />
      </SplitBody>
      <BottomSheet
        title={reference.title}
        doneLabel="Done"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {pickers}
      </BottomSheet>
    </Screen>
  );
}
