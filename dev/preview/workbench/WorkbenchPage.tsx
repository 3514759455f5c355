import { type ReactElement, useState } from "react";

import { Choice, Toggle } from "../controls/controls";
import { ClockControls } from "./ClockControls";
import type { Workbench } from "./createWorkbench";

const WIDTHS = [
  [390, "390 dp"],
  [320, "320 dp"],
] as const;

/** Each phone is a frame, so that it has its own window size, modals and JavaScript realm. */
export function WorkbenchPage({
  workbench,
}: {
  workbench: Workbench;
}): ReactElement {
  const [hasSecondPhone, setHasSecondPhone] = useState(false);
  const [selectedPhoneId, setSelectedPhoneId] = useState("1");
  const [width, setWidth] = useState<number>(390);
  const phoneIds = hasSecondPhone ? ["1", "2"] : ["1"];
  const controlledPhoneId = hasSecondPhone ? selectedPhoneId : "1";

  return (
    <>
      <main className="phones">
        {phoneIds.map((phoneId) => (
          <iframe
            key={phoneId}
            title={`Phone ${phoneId}`}
            src={`/phone.html?id=${phoneId}`}
            width={width}
            className={
              hasSecondPhone && phoneId === controlledPhoneId
                ? "selected"
                : undefined
            }
          />
        ))}
      </main>
      <aside>
        <header>
          <h1>Startklar preview</h1>
          {hasSecondPhone && (
            <Choice
              options={phoneIds.map(
                (phoneId) => [phoneId, `Control phone ${phoneId}`] as const,
              )}
              value={selectedPhoneId}
              onChange={setSelectedPhoneId}
            />
          )}
          <Choice options={WIDTHS} value={width} onChange={setWidth} />
          <Toggle
            label="Second phone"
            value={hasSecondPhone}
            onChange={setHasSecondPhone}
          />
        </header>
        <ClockControls workbench={workbench} />
        {phoneIds.map((phoneId) => (
          <div
            key={phoneId}
            id={`panels-${phoneId}`}
            className="panels"
            hidden={phoneId !== controlledPhoneId}
          />
        ))}
      </aside>
    </>
  );
}
