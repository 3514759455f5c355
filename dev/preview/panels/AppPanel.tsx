import type { ReactElement } from "react";

import type { Settings } from "../../../src/models/Settings";
import { saveSchoolExample } from "../../examples/schoolExample";
import {
  ActionButton,
  Choice,
  ControlRow,
  Note,
  Toggle,
} from "../controls/controls";
import type { PanelDefinition, PanelProps } from "../controls/PanelDefinition";

const LANGUAGES = [
  ["de", "Deutsch"],
  ["en", "English"],
] as const;
const THEMES = [
  ["system", "System"],
  ["light", "Light"],
  ["dark", "Dark"],
] as const;

function AppPanel({ phone }: PanelProps): ReactElement {
  const { device, info, runtime } = phone;
  const { languageCodes } = device.systemSettings;
  const [languageCode] = languageCodes;

  async function loadExample(): Promise<void> {
    await phone.reset({
      languageCode,
      permissionStatus: "granted",
      settings: { isOnboardingComplete: true },
    });
    await saveSchoolExample(phone.runtime);
  }

  function changeDeviceLanguage(code: string): Promise<void> {
    languageCodes[0] = code;
    return runtime.synchronize("refresh");
  }

  function changeTheme(theme: Settings["theme"]): Promise<void> {
    return runtime.dispatcher.dispatch({
      type: "settingsChanged",
      changes: { theme },
    });
  }

  return (
    <>
      <ControlRow>
        <ActionButton
          label="Filled example"
          isDisabled={!info.isSampleRegion}
          onClick={loadExample}
        />
        <ActionButton
          label="Fresh start"
          onClick={() => phone.reset({ languageCode })}
        />
        <ActionButton label="Restart" onClick={phone.restart} />
      </ControlRow>
      <Note>
        {info.isSampleRegion
          ? "In the sample town, search for “Ahornweg 12” and “Marie-Curie-Schule”."
          : `A real feed, valid from ${info.validFrom} to ${info.validUntil}.`}
      </Note>
      <Choice
        label="Language"
        options={LANGUAGES}
        value={languageCode}
        onChange={changeDeviceLanguage}
      />
      <Choice
        label="Theme"
        options={THEMES}
        value={runtime.dispatcher.getState().settings.theme}
        onChange={changeTheme}
      />
      <Toggle
        label="Online"
        value={device.network.isOnline()}
        onChange={device.network.setOnline}
      />
      <Toggle
        label="In the foreground"
        value={device.lifecycle.isInForeground()}
        onChange={device.lifecycle.setInForeground}
      />
      <Toggle
        label="Storage is full"
        value={device.storage.rejectsWrites}
        onChange={(rejectsWrites) =>
          Object.assign(device.storage, { rejectsWrites })
        }
      />
    </>
  );
}

export const panel: PanelDefinition = {
  title: "Phone",
  sortIndex: 10,
  Component: AppPanel,
};
