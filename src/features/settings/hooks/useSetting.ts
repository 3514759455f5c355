import { useAtomValue } from "jotai";

import { settingsAtom } from "../../../atoms/stateAtoms";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import type { Settings } from "../../../models/Settings";

interface SettingControl<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** The props of a switch or a radio list for one setting. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): SettingControl<Settings[Name]> {
  const settings = useAtomValue(settingsAtom);
  const dispatchEvent = useDispatchEvent();
  return {
    value: settings[name],
    onChange: (value) =>
      dispatchEvent({ type: "settingsChanged", changes: { [name]: value } }),
  };
}
