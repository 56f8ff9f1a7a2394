import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { SongCover } from '../../../components/music/SongCover';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { EmptyView } from '../../../components/ui/EmptyView';
import { Icon } from '../../../components/ui/Icon';
import { ScreenBody } from '../../../components/ui/Screen';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { ShortcutCard } from '../../../components/ui/ShortcutCard';
import { Column, Row } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { usePickExport } from '../../../hooks/usePickExport';
import { useStyles } from '../../../hooks/useStyles';
import { DamagedRecordsNotice } from './DamagedRecordsNotice';
import { RecentlyDeletedLink } from './RecentlyDeletedLink';

const LEFT_COVER = { gradientIndex: 3, motif: 'peaks' };
const FRONT_COVER = { gradientIndex: 0, motif: 'rings' };
const RIGHT_COVER = { gradientIndex: 1, motif: 'sunset' };
const SIDE_COVER_SIZE = 100;
const FRONT_COVER_SIZE = 128;

function CoverFan() {
  const styles = useStyles(createStyles);
  return (
    <Row style={styles.fan}>
      <View style={styles.leftCover}>
        <SongCover design={LEFT_COVER} size={SIDE_COVER_SIZE} />
      </View>
      <View style={styles.frontCover}>
        <SongCover design={FRONT_COVER} size={FRONT_COVER_SIZE} />
        <Icon name="musical-notes" size="xxl" color="onAccent" style={styles.note} />
      </View>
      <View style={styles.rightCover}>
        <SongCover design={RIGHT_COVER} size={SIDE_COVER_SIZE} />
      </View>
    </Row>
  );
}

export function EmptyLibrary({ onShowSamples }) {
  const navigation = useNavigation();
  const pickExport = usePickExport();
  const styles = useStyles(createStyles);
  return (
    <ScreenBody>
      <DamagedRecordsNotice />
      <Column gap="md" style={styles.content}>
        <View>
          <EmptyView
            artwork={<CoverFan />}
            title="No songs yet"
            message="Bring a chord sheet you already have. We find the chords and lay them out."
          />
        </View>
        <Button
          label="Import"
          icon="download-outline"
          onPress={() => navigation.navigate('Import')}
        />
        <AppText variant="caption" color="textSecondary" align="center">
          ChordPro, plain text, PDF or pasted text
        </AppText>
        <SectionLabel label="Or start here" />
        <Row gap="md" align="stretch">
          <ShortcutCard
            icon="musical-note"
            color="accentSecondaryText"
            title="Try a sample"
            subtitle="Four folk songs"
            onPress={onShowSamples}
          />
          <ShortcutCard
            icon="create"
            color="violet"
            title="Write your own"
            subtitle="Blank chart"
            onPress={() => navigation.navigate('SongEditor')}
          />
        </Row>
        <RecentlyDeletedLink />
        <Button label="Restore from an export" variant="plain" isCompact onPress={pickExport} />
      </Column>
    </ScreenBody>
  );
}

const createStyles = ({ colors }) => ({
  content: { flexGrow: 1, justifyContent: 'center' },
  fan: { marginBottom: spacingScale.sm },
  leftCover: {
    marginRight: -spacingScale.xxxl,
    transform: [{ translateY: spacingScale.lg }, { rotate: '-14deg' }],
  },
  rightCover: {
    marginLeft: -spacingScale.xxxl,
    transform: [{ translateY: spacingScale.lg }, { rotate: '14deg' }],
  },
  frontCover: {
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacingScale.xs,
    borderRadius: spacingScale.xxl,
    backgroundColor: colors.background,
  },
  note: { position: 'absolute' },
});
