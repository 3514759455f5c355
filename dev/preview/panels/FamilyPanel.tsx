import { type ReactElement, useEffect, useState } from "react";

import { hasPlus } from "../../../src/core/account/hasPlus";
import { saveSchoolExample } from "../../examples/schoolExample";
import type { FakeBilling } from "../../fakes/accountFakes";
import { createInboxReader } from "../../family/phoneFamily";
import {
  addChild,
  foundFamily,
  getMemberId,
  grantPlus,
} from "../../family/sampleFamily";
import {
  ActionButton,
  Choice,
  ControlRow,
  Note,
  Toggle,
} from "../controls/controls";
import type { PanelDefinition, PanelProps } from "../controls/PanelDefinition";
import type { Phone } from "../phone/Phone";

const DEV_ROUTES_URL = "/api/account/dev";
const PUSH_POLL_INTERVAL_MS = 1000;

const PURCHASE_OUTCOMES: [FakeBilling["purchaseOutcome"], string][] = [
  ["trial", "Trial"],
  ["active", "Paid"],
  ["expired", "Expired"],
  ["refused", "Refused"],
  ["unavailable", "No store"],
];
const PUSH_MODES = [
  ["deliver", "Deliver"],
  ["delay", "Delay"],
  ["drop", "Drop"],
  ["refuse", "Refuse"],
] as const;

/** Plays the platform's push service for this phone. */
async function deliverPushes({ device }: Phone): Promise<void> {
  const token = device.push.getToken();
  if (token && device.network.isOnline()) {
    const { messages } = await (
      await fetch(`${DEV_ROUTES_URL}/pushes/${token}`)
    ).json();
    messages.forEach(() => device.push.deliverMessage());
  }
}

async function loadSampleFamily([parent, child]: Phone[]): Promise<void> {
  for (const phone of [parent, child]) {
    await phone.reset({
      languageCode: phone.device.systemSettings.languageCodes[0],
      permissionStatus: "granted",
      settings: { isOnboardingComplete: true, isChildMode: phone === child },
    });
  }
  await foundFamily(parent.runtime, createInboxReader(parent));
  await addChild(parent.runtime, child.runtime);
  await saveSchoolExample(child.runtime, {
    shareWith: [getMemberId(parent.runtime)],
    shareMode: "liveMap",
  });
  await parent.navigate("Tabs", { screen: "Family" });
}

function FamilyPanel({ phone, workbench }: PanelProps): ReactElement {
  const [pushMode, setPushMode] = useState("deliver");
  const { device, runtime, info } = phone;
  const phones = workbench.getPhones();

  useEffect(() => {
    const interval = setInterval(
      () => deliverPushes(phone),
      PUSH_POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [phone]);

  function changePushMode(mode: string): Promise<Response> {
    setPushMode(mode);
    return fetch(`${DEV_ROUTES_URL}/push-mode`, {
      method: "PUT",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ mode }),
    });
  }

  return (
    <>
      <Toggle
        label="Plus"
        value={hasPlus(
          runtime.dispatcher.getState().account,
          device.clock.getNowMs(),
        )}
        onChange={(isOn) =>
          grantPlus(
            runtime,
            createInboxReader(phone),
            isOn ? "active" : "expired",
          )
        }
      />
      <ControlRow>
        <ActionButton
          label="Sample family"
          isDisabled={phones.length < 2 || !info.isSampleRegion}
          onClick={() => loadSampleFamily(phones)}
        />
      </ControlRow>
      <Note>
        Needs two phones and resets both: the first is the parent's, the second
        shares a school trip.
      </Note>
      <Choice
        label="Purchase"
        options={PURCHASE_OUTCOMES}
        value={device.billing.purchaseOutcome}
        onChange={(purchaseOutcome) =>
          Object.assign(device.billing, { purchaseOutcome })
        }
      />
      <Choice
        label="Push"
        options={PUSH_MODES}
        value={pushMode}
        onChange={changePushMode}
      />
    </>
  );
}

export const panel: PanelDefinition = {
  title: "Plus and family",
  sortIndex: 55,
  Component: FamilyPanel,
};
