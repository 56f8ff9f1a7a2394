import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { loadTestStores } from '../../../../tests/support/loadTestStores';
import { COURSE_LESSONS } from '../../../constants/curriculum';
import { AppearanceProvider } from '../../../contexts/AppearanceContext';
import { ServicesContext } from '../../../contexts/ServicesContext';
import { StoresContext } from '../../../contexts/StoresContext';
import { LessonResult } from './LessonResult';

const PASSED_ROUND = { outcomes: [{ isCorrect: true }], saveStatus: 'saved' };

it('offers no next lesson after the preview of a course lesson', async () => {
  const { stores, services } = await loadTestStores();
  render(
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <AppearanceProvider>
          <NavigationContainer>
            <LessonResult round={PASSED_ROUND} lesson={COURSE_LESSONS[0]} isPreview />
          </NavigationContainer>
        </AppearanceProvider>
      </StoresContext>
    </ServicesContext>,
  );
  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start lesson 2' })).toBeNull();
});
