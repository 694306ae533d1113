export const OUTCOMES = ["repaired", "replaced", "refunded", "denied", "withdrawn"];

export const CLAIM_STATUSES = ["draft", "sent", ...OUTCOMES];

export const isClaimOpen = ({ status }) => !OUTCOMES.includes(status);
