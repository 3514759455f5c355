import type { AppContext, Reconciler } from "../state/Reconciler";
import { applyAcceptedProposals } from "./applyAcceptedProposals";
import { applyCantGoAnswers } from "./cantGo/applyCantGoAnswers";
import { createFamilyNotificationReconciler } from "./createFamilyNotificationReconciler";
import { createPushReconciler } from "./createPushReconciler";
import { createSyncReconciler } from "./createSyncReconciler";
import { createLocationReconciler } from "./sharing/createLocationReconciler";

export function createAccountReconcilers(
  context: AppContext,
): Record<string, Reconciler> {
  return {
    accountSync: createSyncReconciler(context),
    pushToken: createPushReconciler(context),
    sharedLocation: createLocationReconciler(context),
    cantGoAnswers: () => applyCantGoAnswers(context),
    acceptedProposals: () => applyAcceptedProposals(context),
    familyNotifications: createFamilyNotificationReconciler(context),
  };
}
