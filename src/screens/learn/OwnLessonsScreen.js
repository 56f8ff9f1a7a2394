import { OwnLessonMenu } from '../../components/teaching/OwnLessonMenu';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { ReorderableList } from '../../components/ui/ReorderableList';
import { Screen, ScreenBody, ScreenFooter } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SplitPanes } from '../../components/ui/SplitPanes';
import { Column } from '../../components/ui/Stack';
import { sizes, spacingScale } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useRunAction } from '../../hooks/useRunAction';
import { useSheet } from '../../hooks/useSheet';
import { useStyles } from '../../hooks/useStyles';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { listOpenDrafts } from '../../lib/learning/progress/ownLessons';
import { IconCard } from './common/IconCard';
import { OwnLessonRow } from './own/OwnLessonRow';

export function OwnLessonsScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const { isSplit } = useWindowLayout();
  const { createId } = useServices();
  const lessons = useAppStore('ownLessons', (state) => state.lessons);
  const recordsById = useAppStore('ownLessons', (state) => state.recordsById);
  const draftsById = useAppStore('lessonDrafts', (state) => state.draftsById);
  const { moveLesson } = useStoreActions('ownLessons');
  const runAction = useRunAction();
  const menu = useSheet();
  const drafts = listOpenDrafts(draftsById, recordsById);
  const hasLessons = lessons.length + drafts.length > 0;
  const openBuilder = (lessonId) => navigation.navigate('LessonBuilder', { lessonId });

  const draftCards = drafts.length > 0 && (
    <Column gap="sm" style={styles.drafts}>
      {drafts.map(({ id, lesson }) => (
        <IconCard
          key={id}
          icon="create"
          color="warning"
          overline={recordsById.has(id) ? 'Unsaved changes' : 'Draft'}
          title={lesson.title.trim() || 'Untitled lesson'}
          onPress={() => openBuilder(id)}
        />
      ))}
    </Column>
  );

  const list = (
    <ReorderableList
      items={lessons}
      getItemLabel={(lesson) => lesson.title}
      onMove={(fromIndex, toIndex) => runAction(() => moveLesson(fromIndex, toIndex))}
      renderItem={({ item, handle, isDragging }) => (
        <OwnLessonRow
          lesson={item}
          handle={handle}
          isDragging={isDragging}
          onShowMenu={() => menu.openSheet(item)}
        />
      )}
      ListHeaderComponent={draftCards || null}
      contentContainerStyle={styles.list}
    />
  );

  return (
    <Screen>
      <ScreenHeader title="My lessons" />
      <SplitPanes secondPane={isSplit && hasLessons && list} isSecondPaneWide>
        {isSplit || !hasLessons ? (
          <ScreenBody>
            <EmptyView
              icon="create-outline"
              color="violet"
              title="Build your own lesson"
              message="Write a few pages, draw on the fretboard and add questions. Drill what you keep forgetting, in your own words."
            />
          </ScreenBody>
        ) : (
          list
        )}
        <ScreenFooter>
          <Button label="New lesson" icon="add" onPress={() => openBuilder(createId())} />
        </ScreenFooter>
      </SplitPanes>
      {menu.subject && <OwnLessonMenu lesson={menu.subject} {...menu.sheetProps} />}
    </Screen>
  );
}

const createStyles = ({ gutter }) => ({
  list: {
    width: '100%',
    maxWidth: sizes.contentWidth + 2 * gutter,
    alignSelf: 'center',
    paddingHorizontal: gutter,
    paddingTop: spacingScale.xs,
  },
  drafts: { paddingBottom: spacingScale.sm },
});
