import type { ReactElement } from "react";

import { MorningPresenter } from "../features/morning/components/MorningPresenter";

/** What follows the state on every screen. It mounts once navigation is ready and onboarding is complete. */
export function NavigationEffects(): ReactElement {
  return (
    <>
      <MorningPresenter />
    </>
  );
}
