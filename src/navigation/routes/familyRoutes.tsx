import { AccountScreen } from "../../features/account/screens/AccountScreen";
import { FreeAppointmentScreen } from "../../features/account/screens/FreeAppointmentScreen";
import {
  PaywallScreen,
  type PlusFeature,
} from "../../features/account/screens/PaywallScreen";
import { ProfileScreen } from "../../features/account/screens/ProfileScreen";
import { SignInScreen } from "../../features/account/screens/SignInScreen";
import { ConsentScreen } from "../../features/family/screens/ConsentScreen";
import { InviteScreen } from "../../features/family/screens/InviteScreen";
import { JoinScreen } from "../../features/family/screens/JoinScreen";
import { MemberScreen } from "../../features/family/screens/MemberScreen";
import { ProposalScreen } from "../../features/family/screens/ProposalScreen";
import { ScanInviteScreen } from "../../features/family/screens/ScanInviteScreen";
import type { LinkPaths } from "../routeTypes";
import { MODAL_OPTIONS, Stack } from "../Stack";

export type FamilyParams = {
  Account: undefined;
  Consent: { memberId: string };
  FreeAppointment: undefined;
  Invite: { replacedMemberId: string } | undefined;
  Join: { link: string };
  Member: { memberId: string };
  Paywall: { feature?: PlusFeature } | undefined;
  Profile: undefined;
  Proposal: { memberId: string; proposalId?: string };
  ScanInvite: undefined;
  SignIn: undefined;
};

export const familyLinkPaths: LinkPaths = {
  Account: "account",
  FreeAppointment: "free-appointment",
  // React Navigation leaves a fragment in the last segment of the path.
  Join: ":link(join#.*)",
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
    <Stack.Screen
      name="Consent"
      component={ConsentScreen}
      options={MODAL_OPTIONS}
    />
    <Stack.Screen name="Invite" component={InviteScreen} />
    <Stack.Screen name="Join" component={JoinScreen} />
    <Stack.Screen name="Member" component={MemberScreen} />
    <Stack.Screen
      name="Proposal"
      component={ProposalScreen}
      options={MODAL_OPTIONS}
    />
    <Stack.Screen name="ScanInvite" component={ScanInviteScreen} />
  </Stack.Group>
);
