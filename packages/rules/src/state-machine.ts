import { allowed, refuseWith, type Verdict } from './verdict.ts';

/** Maps each state to the states that may follow it. */
export type Transitions<State extends string> = Record<State, readonly State[]>;

/**
 * Checks a staff decision. `decision.version` is the version of the item that the staff member saw,
 * so a decision made on outdated data never overwrites a newer change.
 */
export function checkDecision<State extends string>(
  transitions: Transitions<State>,
  current: { state: State; version: number },
  decision: { state: State; version: number },
): Verdict<'versionConflict' | 'transitionNotAllowed'> {
  if (decision.version !== current.version) return refuseWith('versionConflict');
  if (transitions[current.state].includes(decision.state)) return allowed;
  return refuseWith('transitionNotAllowed', { from: current.state, to: decision.state });
}
