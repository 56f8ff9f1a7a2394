import { Screen, ScreenBody } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Column, Row } from '../../components/ui/Stack';
import { useAppearance } from '../../contexts/AppearanceContext';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { AudioSection } from './AudioSection';
import { CommunitySection } from './CommunitySection';
import { DamagedRecordsSection } from './DamagedRecordsSection';
import { DisplaySection } from './DisplaySection';
import { DriveSection } from './DriveSection';
import { ExportSection } from './ExportSection';
import { GuitarSection } from './GuitarSection';
import { PlanSection } from './PlanSection';
import { StageSection } from './StageSection';
import { TeachingSection } from './TeachingSection';

function ServiceSections() {
  return (
    <>
      <PlanSection />
      <DamagedRecordsSection />
      <AccountSection />
      <DriveSection />
    </>
  );
}

function PreferenceSections() {
  return (
    <>
      <DisplaySection />
      <GuitarSection />
      <AudioSection />
      <StageSection />
    </>
  );
}

function DataSections() {
  return (
    <>
      <ExportSection />
      <TeachingSection />
      <CommunitySection />
      <AboutSection />
    </>
  );
}

export function SettingsScreen() {
  const { isTablet } = useAppearance();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      {isTablet ? (
        <ScreenBody isWide>
          <Row gap="xl" align="flex-start">
            <Column gap="md" isFlexible>
              <ServiceSections />
              <DataSections />
            </Column>
            <Column gap="md" isFlexible>
              <PreferenceSections />
            </Column>
          </Row>
        </ScreenBody>
      ) : (
        <ScreenBody>
          <ServiceSections />
          <PreferenceSections />
          <DataSections />
        </ScreenBody>
      )}
    </Screen>
  );
}
