export interface Refusal<Reason extends string> {
  ok: false;
  reason: Reason;
}

/** A refusal is a value from an enumerated list, not an exception. */
export type Result<Reason extends string> = { ok: true } | Refusal<Reason>;

export const SUCCESS = { ok: true } as const;

export function createRefusal<const Reason extends string>(reason: Reason): Refusal<Reason> {
  return { ok: false, reason };
}
