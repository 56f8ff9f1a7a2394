import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/ui/Button';
import { ScreenFooter } from '../../../components/ui/Screen';

/** Starts an assignment, with the student `studentId` selected if one is given. */
export function AssignFooter({ studentId }) {
  const navigation = useNavigation();
  return (
    <ScreenFooter>
      <Button
        label="Assign a lesson"
        icon="add"
        onPress={() => navigation.navigate('ChooseLesson', { studentId })}
      />
    </ScreenFooter>
  );
}
