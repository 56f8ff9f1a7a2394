import { OwnProfileContent } from '../members/OwnProfileContent';
import { NoProfileView } from '../members/profile/NoProfileView';

/** Renders `children` once the user has a handle, and otherwise leads to choosing one. */
export function HandleGate({ children }) {
  return (
    <OwnProfileContent>
      {(profile) =>
        profile ? (
          children
        ) : (
          <NoProfileView
            title="First, your handle"
            message="Other players see it beside everything you share."
          />
        )
      }
    </OwnProfileContent>
  );
}
