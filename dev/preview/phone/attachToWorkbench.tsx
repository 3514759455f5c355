import { createRoot } from "react-dom/client";

import { ControlSection } from "../controls/ControlSection";
import type { PanelDefinition } from "../controls/PanelDefinition";
import type { Phone } from "./Phone";
import { drawStatusBar } from "./statusBar";

const REFRESH_INTERVAL_MS = 500;

const panels = Object.values(
  import.meta.glob<PanelDefinition>("../panels/*Panel.tsx", {
    eager: true,
    import: "panel",
  }),
).sort((first, second) => first.sortIndex - second.sortIndex);

/**
 * Follows the workbench's clock and draws this phone's panels there. The panels run in the phone's
 * own frame, so the objects that they hand to the app belong to the app's JavaScript realm.
 */
export function attachToWorkbench(phone: Phone, phoneId: string): void {
  const { workbench, document: workbenchDocument } = window.parent;
  const root = createRoot(
    workbenchDocument.getElementById(`panels-${phoneId}`)!,
  );

  function drawPanels(): void {
    drawStatusBar(phone.device);
    root.render(
      panels.map(({ title, Component }) => (
        <ControlSection key={title} title={title} onInteraction={drawPanels}>
          <Component phone={phone} workbench={workbench} />
        </ControlSection>
      )),
    );
  }

  const unsubscribe = workbench.clock.onTick(() =>
    phone.device.clock.setNowMs(workbench.clock.getNowMs()),
  );
  setInterval(drawPanels, REFRESH_INTERVAL_MS);
  window.addEventListener("pagehide", () => {
    unsubscribe();
    root.unmount();
  });
  drawPanels();
}
