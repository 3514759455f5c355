import type { ReactElement } from "react";

/** What follows the state on every screen. It mounts once navigation is ready and onboarding is complete. */
export function NavigationEffects(): ReactElement {
  return <></>;
}
