import { Screen, ScreenBody } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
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

export function SettingsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenBody>
        <PlanSection />
        <DamagedRecordsSection />
        <AccountSection />
        <DriveSection />
        <DisplaySection />
        <GuitarSection />
        <AudioSection />
        <StageSection />
        <ExportSection />
        <TeachingSection />
        <CommunitySection />
        <AboutSection />
      </ScreenBody>
    </Screen>
  );
}
