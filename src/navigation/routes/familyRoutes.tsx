import { AccountScreen } from "../../features/account/screens/AccountScreen";
import { FreeAppointmentScreen } from "../../features/account/screens/FreeAppointmentScreen";
import {
  PaywallScreen,
  type PlusFeature,
} from "../../features/account/screens/PaywallScreen";
import { ProfileScreen } from "../../features/account/screens/ProfileScreen";
import { SignInScreen } from "../../features/account/screens/SignInScreen";
import type { LinkPaths } from "../routeTypes";
import { MODAL_OPTIONS, Stack } from "../Stack";

export type FamilyParams = {
  Account: undefined;
  FreeAppointment: undefined;
  Paywall: { feature?: PlusFeature } | undefined;
  Profile: undefined;
  SignIn: undefined;
};

export const familyLinkPaths: LinkPaths = {
  Account: "account",
  FreeAppointment: "free-appointment",
};

export const familyRoutes = (
  <Stack.Group>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="FreeAppointment" component={FreeAppointmentScreen} />
    <Stack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={MODAL_OPTIONS}
    />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </Stack.Group>
);
