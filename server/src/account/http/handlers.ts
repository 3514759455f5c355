import type { AccountRouteName } from "@startklar/api-schema/account";

import { deleteOwnAccount, updateProfile } from "../accounts/accounts";
import { getState } from "../accounts/state";
import { signOut } from "../auth/sessions";
import { requestCode, verifyCode } from "../auth/signIn";
import { acknowledgeIntroduction, confirmJoin } from "../family/confirmation";
import { createInvite, revokeInvite } from "../family/invites";
import { cancelJoin, joinFamily } from "../family/joins";
import {
  createFamily,
  removeMember,
  updateConsent,
  updateMember,
} from "../family/members";
import {
  answerCantGoRequest,
  createCantGoRequest,
  withdrawCantGoRequest,
} from "../messages/cantGoRequests";
import { sendNudge } from "../messages/nudges";
import {
  acceptProposal,
  counterProposal,
  createProposal,
  rejectProposal,
} from "../messages/proposals";
import { issuePlusToken } from "../plus/entitlement";
import { submitReceipt } from "../plus/receipts";
import { registerPushToken } from "../push/pushMessages";
import { getLocations, uploadLocation } from "../sharing/locations";
import { dismissNotice } from "../sharing/notices";
import { deleteShare, registerShare } from "../sharing/shares";
import { reportStatus } from "../sharing/statusReports";
import type { Handler } from "./Handler";
import { withSnapshot, withTransaction } from "./transactions";

export const handlers: { [Name in AccountRouteName]: Handler<Name> } = {
  requestCode,
  verifyCode,
  signOut: withTransaction(signOut),
  getState: withSnapshot(getState),
  updateProfile: withTransaction(updateProfile),
  deleteAccount: withTransaction(deleteOwnAccount),
  registerPushToken,
  submitReceipt,
  issuePlusToken,
  createFamily: withTransaction(createFamily),
  joinFamily,
  cancelJoin: withTransaction(cancelJoin),
  createInvite: withTransaction(createInvite),
  confirmJoin: withTransaction(confirmJoin),
  revokeInvite: withTransaction(revokeInvite),
  acknowledgeIntroduction: withTransaction(acknowledgeIntroduction),
  updateMember: withTransaction(updateMember),
  updateConsent: withTransaction(updateConsent),
  removeMember: withTransaction(removeMember),
  registerShare: withTransaction(registerShare),
  reportStatus: withTransaction(reportStatus),
  deleteShare: withTransaction(deleteShare),
  uploadLocation,
  getLocations: withSnapshot(getLocations),
  dismissNotice: withTransaction(dismissNotice),
  createProposal: withTransaction(createProposal),
  counterProposal: withTransaction(counterProposal),
  acceptProposal: withTransaction(acceptProposal),
  rejectProposal: withTransaction(rejectProposal),
  createCantGoRequest: withTransaction(createCantGoRequest),
  answerCantGoRequest: withTransaction(answerCantGoRequest),
  withdrawCantGoRequest: withTransaction(withdrawCantGoRequest),
  sendNudge: withTransaction(sendNudge),
};
