import { useState } from 'react';
import { SongCover } from '../../../components/music/SongCover';
import { AppText } from '../../../components/ui/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { Column, Row } from '../../../components/ui/Stack';
import { ValueTile } from '../../../components/ui/ValueTile';
import { DEFAULT_BPM } from '../../../constants/music';
import { sizes } from '../../../constants/tokens';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import {
  getChangedFields,
  getSongFormValues,
  songDetailsSchema,
} from '../../../lib/library/songForm';
import { transposeKey } from '../../../lib/music/keys';
import { formatAccidentals } from '../../../lib/music/notes';
import { getShapeShift, getSoundingKey } from '../../../lib/music/songKeys';
import { SongDetailsFields } from '../SongDetailsFields';

/** The detected title, key, capo and tempo. `onChangeDetails` receives the fields the user changed. */
export function DraftSummary({ draft, onChangeDetails }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const form = useSchemaForm(songDetailsSchema, getSongFormValues(draft));

  function openSheet() {
    form.reset(getSongFormValues(draft));
    setIsSheetVisible(true);
  }

  const closeSheet = form.handleSubmit((details) => {
    const changes = getChangedFields(draft, details);
    if (Object.keys(changes).length > 0) onChangeDetails(changes);
    setIsSheetVisible(false);
  });

  return (
    <Card>
      <Row gap="md">
        <SongCover title={draft.title} size={sizes.button} />
        <Column isFlexible>
          <AppText variant="overline" color="success">
            Detected
          </AppText>
          <AppText variant="heading" numberOfLines={2}>
            {draft.title}
          </AppText>
          {draft.artist && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {draft.artist}
            </AppText>
          )}
        </Column>
        <IconButton icon="pencil" accessibilityLabel="Edit the details" onPress={openSheet} />
      </Row>
      <Row gap="sm">
        <ValueTile
          label="Key"
          value={formatAccidentals(getSoundingKey(draft))}
          onPress={openSheet}
        />
        <ValueTile label="Capo" value={draft.capo} onPress={openSheet} />
        <ValueTile
          label="Shapes"
          value={formatAccidentals(transposeKey(draft.originalKey, getShapeShift(draft)))}
          onPress={openSheet}
        />
        <ValueTile
          label="BPM"
          value={draft.bpm ?? `${DEFAULT_BPM}?`}
          valueColor={draft.bpm ? 'text' : 'warning'}
          onPress={openSheet}
        />
      </Row>
      <BottomSheet
        title="Song details"
        doneLabel="Done"
        isVisible={isSheetVisible}
        onClose={closeSheet}
      >
        <SongDetailsFields control={form.control} transpose={draft.transpose} />
      </BottomSheet>
    </Card>
  );
}
