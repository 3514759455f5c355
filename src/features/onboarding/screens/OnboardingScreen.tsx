import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";

import { permissionsAtom } from "../../../atoms/stateAtoms";
import { useBackPress } from "../../../hooks/useBackPress";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import { AudiencePage } from "../components/AudiencePage";
import { CompletionPage } from "../components/CompletionPage";
import { PermissionPage } from "../components/PermissionPage";
import { WelcomePage } from "../components/WelcomePage";
import { findOpenStep, type PermissionStep } from "../permissionSteps";

type Stage = "welcome" | "audience" | "permissions";

/** The permission page derives from the statuses, so it moves on however a permission is granted. */
export function OnboardingScreen(): ReactElement {
  const permissions = useAtomValue(permissionsAtom);
  const dispatchEvent = useDispatchEvent();
  const [stage, setStage] = useState<Stage>("welcome");
  const [skippedSteps, setSkippedSteps] = useState<PermissionStep[]>([]);
  const openStep = permissions && findOpenStep(permissions, skippedSteps);

  function goBack(): void {
    if (skippedSteps.length > 0) {
      setSkippedSteps(skippedSteps.slice(0, -1));
    } else {
      setStage(stage === "permissions" ? "audience" : "welcome");
    }
  }
  useBackPress(stage !== "welcome", goBack);

  async function selectAudience(isChildMode: boolean): Promise<void> {
    if (
      await dispatchEvent({ type: "settingsChanged", changes: { isChildMode } })
    ) {
      setStage("permissions");
    }
  }

  if (stage === "welcome") {
    return <WelcomePage onStart={() => setStage("audience")} />;
  }
  if (stage === "audience") {
    return <AudiencePage onSelect={selectAudience} onBack={goBack} />;
  }
  if (openStep) {
    return (
      <PermissionPage
        key={openStep}
        step={openStep}
        statuses={permissions}
        onSkip={() => setSkippedSteps([...skippedSteps, openStep])}
        onBack={goBack}
      />
    );
  }
  return (
    <CompletionPage
      onComplete={() =>
        dispatchEvent({
          type: "settingsChanged",
          changes: { isOnboardingComplete: true },
        })
      }
      onBack={goBack}
    />
  );
}
