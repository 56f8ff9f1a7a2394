import { IconCircle } from '../../../components/ui/IconCircle';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { StepLayout } from '../../../components/ui/StepLayout';

/** The frame of an account step. `layoutProps` go to StepLayout. */
export function AccountPage({ icon, iconColor, headerAction, ...layoutProps }) {
  return (
    <Screen>
      <ScreenHeader>{headerAction}</ScreenHeader>
      <StepLayout artwork={<IconCircle name={icon} color={iconColor} isLarge />} {...layoutProps} />
    </Screen>
  );
}
