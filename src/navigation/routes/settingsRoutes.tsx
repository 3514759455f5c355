import { AlarmSoundScreen } from "../../features/settings/screens/AlarmSoundScreen";
import { CreditsScreen } from "../../features/settings/screens/CreditsScreen";
import { HolidaysScreen } from "../../features/settings/screens/HolidaysScreen";
import { LanguageScreen } from "../../features/settings/screens/LanguageScreen";
import { OpenSourceScreen } from "../../features/settings/screens/OpenSourceScreen";
import { PrivacyScreen } from "../../features/settings/screens/PrivacyScreen";
import { SettingsHubScreen } from "../../features/settings/screens/SettingsHubScreen";
import { ThemeScreen } from "../../features/settings/screens/ThemeScreen";
import { TransferScreen } from "../../features/settings/screens/TransferScreen";
import type { LinkPaths } from "../routeTypes";
import { Stack } from "../Stack";

export type SettingsParams = {
  AlarmSound: undefined;
  Credits: undefined;
  Holidays: undefined;
  Language: undefined;
  OpenSource: undefined;
  Privacy: undefined;
  Settings: undefined;
  Theme: undefined;
  Transfer: undefined;
};

export const settingsLinkPaths: LinkPaths = { Settings: "settings" };

export const settingsRoutes = (
  <Stack.Group>
    <Stack.Screen name="AlarmSound" component={AlarmSoundScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
    <Stack.Screen name="Holidays" component={HolidaysScreen} />
    <Stack.Screen name="Language" component={LanguageScreen} />
    <Stack.Screen name="OpenSource" component={OpenSourceScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Settings" component={SettingsHubScreen} />
    <Stack.Screen name="Theme" component={ThemeScreen} />
    <Stack.Screen name="Transfer" component={TransferScreen} />
  </Stack.Group>
);
