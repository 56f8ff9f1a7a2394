import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { CardList } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { SearchField } from '../../../components/ui/SearchField';
import { SplitPanes } from '../../../components/ui/SplitPanes';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppStore } from '../../../contexts/StoresContext';
import { useSheet } from '../../../hooks/useSheet';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { formatCount } from '../../../lib/format';
import { listOpenDrafts } from '../../../lib/learning/progress/ownLessons';
import { describeLessonUse } from '../../../lib/teaching/describeAssignments';
import { createOwnSection, listCourseSections } from '../../../lib/teaching/lessonSections';
import { GroupedList } from '../common/GroupedList';
import { NoMatchView } from '../common/NoMatchView';
import { LessonMenu } from './LessonMenu';
import { LessonRow } from './LessonRow';
import { NoOwnLessonsView } from './NoOwnLessonsView';

export function LessonsPane({ dashboard: { catalog, lessonGroupsById } }) {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { isSplit } = useWindowLayout();
  const recordsById = useAppStore('ownLessons', (state) => state.recordsById);
  const draftCount = useAppStore(
    'lessonDrafts',
    ({ draftsById }) => listOpenDrafts(draftsById, recordsById).length,
  );
  const [searchText, setSearchText] = useState('');
  const menu = useSheet();
  const assignLesson = ({ id }) => navigation.navigate('AssignLesson', { lessonId: id });

  const renderLesson = (entry) => (
    <LessonRow
      entry={entry}
      assignmentText={describeLessonUse(lessonGroupsById.get(entry.id))}
      onPress={() => menu.openSheet(entry)}
      action={
        <Button
          label="Assign"
          accessibilityLabel={`Assign ${entry.title}`}
          variant="plain"
          isCompact
          onPress={() => assignLesson(entry)}
        />
      }
    />
  );
  const builderLinks = (
    <CardList>
      <ListRow
        icon="add"
        iconColor="violet"
        title="New lesson"
        subtitle="Write pages and questions"
        onPress={() => navigation.navigate('LessonBuilder', { lessonId: createId() })}
      />
      {draftCount > 0 && (
        <ListRow
          icon="create"
          iconColor="warning"
          title={`Continue ${formatCount(draftCount, 'draft')}`}
          subtitle="Save a lesson to assign it"
          onPress={() => navigation.navigate('OwnLessons')}
        />
      )}
    </CardList>
  );
  const searchField = (
    <SearchField
      label={isSplit ? 'Search the course' : 'Search lessons'}
      value={searchText}
      onChangeText={setSearchText}
    />
  );
  const courseSections = listCourseSections(catalog, searchText);
  const noMatchView = <NoMatchView noun="lessons" onClear={() => setSearchText('')} />;

  return (
    <>
      {isSplit ? (
        <SplitPanes
          secondPane={
            <GroupedList
              sections={courseSections}
              header={searchField}
              emptyView={noMatchView}
              renderItem={renderLesson}
            />
          }
        >
          <GroupedList
            sections={[createOwnSection(catalog)]}
            header={builderLinks}
            emptyView={<NoOwnLessonsView />}
            renderItem={renderLesson}
          />
        </SplitPanes>
      ) : (
        <GroupedList
          sections={[createOwnSection(catalog, searchText), ...courseSections]}
          header={
            <>
              {searchField}
              {searchText === '' && builderLinks}
            </>
          }
          emptyView={noMatchView}
          renderItem={renderLesson}
        />
      )}
      {menu.subject && (
        <LessonMenu
          entry={menu.subject}
          onAssign={() => assignLesson(menu.subject)}
          {...menu.sheetProps}
        />
      )}
    </>
  );
}
