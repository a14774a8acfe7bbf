/** Values interpolated into the message for a refusal, such as `{ previous: 1339 }`. */
export type RefusalValues = Record<string, string | number>;

interface Refusal<Reason extends string> {
  ok: false;
  reason: Reason;
  values?: RefusalValues;
}

/** The result of a rule. A `Reason` is an error code of the API or an `ImportCause`. */
export type Verdict<Reason extends string, Value = undefined> =
  | { ok: true; value: Value }
  | Refusal<Reason>;

export const allowed = { ok: true, value: undefined } as const;

export function acceptValue<Value>(value: Value): { ok: true; value: Value } {
  return { ok: true, value };
}

export function refuseWith<const Reason extends string>(
  reason: Reason,
  values?: RefusalValues,
): Refusal<Reason> {
  return values ? { ok: false, reason, values } : { ok: false, reason };
}
