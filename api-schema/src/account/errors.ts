/** Every error code that the account API's rules answer, with its HTTP status. */
export const ACCOUNT_ERROR_STATUSES = {
  invalid_request: 400,
  /** The sign-in code is wrong, used, expired or out of attempts. */
  invalid_code: 400,
  /** The session token is missing, revoked or expired. */
  unauthorized: 401,
  admin_required: 403,
  adult_consent_required: 403,
  adult_required: 403,
  /** The call applies to children only. */
  child_required: 403,
  family_required: 403,
  plus_required: 403,
  profile_required: 403,
  /** The invite is for another member, or needs a sign-in by email. */
  invite_not_applicable: 403,
  /** Also the answer for anything that belongs to someone else. */
  not_found: 404,
  already_answered: 409,
  already_in_family: 409,
  birth_year_locked: 409,
  family_full: 409,
  /** The ID or the idempotency key was used for a different request. */
  id_conflict: 409,
  last_admin: 409,
  limit_reached: 409,
  /** The introductions do not match the family's current members. */
  members_changed: 409,
  /** No live map is underway for this occurrence and these recipients. */
  not_sharing: 409,
  /** The proposal has a newer revision, or it is the other member's turn. */
  proposal_changed: 409,
  receipt_in_use: 409,
  /** The server already holds this position or a newer one. */
  stale_update: 409,
  /** The nudge or position is too old to be delivered. */
  expired: 410,
  /** The invite is unknown, used, revoked or expired. */
  invite_invalid: 410,
  receipt_invalid: 422,
  rate_limited: 429,
  /** The operator has not configured this feature. */
  not_configured: 503,
  /** The mail server or a store did not answer. */
  service_unavailable: 503,
} as const;

export type AccountErrorCode = keyof typeof ACCOUNT_ERROR_STATUSES;

export function isAccountErrorCode(code: string): code is AccountErrorCode {
  return Object.keys(ACCOUNT_ERROR_STATUSES).includes(code);
}
