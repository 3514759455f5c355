// A subject ID names the kind of content too, so that no envelope is valid in another's position.

export function getIntroductionSubjectId(inviteId: string): string {
  return `introduction:${inviteId}`;
}

export function getLocationSubjectId(occurrenceId: string): string {
  return `location:${occurrenceId}`;
}

export function getRouteSubjectId(occurrenceId: string): string {
  return `route:${occurrenceId}`;
}

export function getProposalSubjectId(proposal: {
  id: string;
  revision: number;
  toMemberId: string;
}): string {
  return `proposal:${proposal.id}:${proposal.revision}:${proposal.toMemberId}`;
}
