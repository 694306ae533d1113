import { isAssignable } from "@tendbook/domain/features/maintenance/assignees.js";
import { alphabetical } from "./equipment";

const getMemberName = ({ displayName, inviteEmail }) => displayName ?? inviteEmail;

/** Returns the members who can log work in `scope`, as `{ userId, name }`. */
export const selectAssignees = (view, scope = null) =>
  alphabetical(
    view
      .find("memberships", { scope })
      .filter(isAssignable)
      .map((member) => ({ userId: member.userId, name: getMemberName(member) })),
  );

/** Returns null also for an assignee whose membership the user does not see. */
export const selectAssigneeName = (view, { assigneeId, scope }) => {
  const [member] = assigneeId ? view.find("memberships", { userId: assigneeId, scope }) : [];
  return member ? getMemberName(member) : null;
};
