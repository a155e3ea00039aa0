import { matchAll, matchAny, type TermQuery } from '../terms';

/** A document ranks by the first step that it matches. */
export interface Step {
  query: TermQuery;
  /** Set for everything but full matches. */
  heading: string | null;
  /** The step matches a handle or link exactly, so it can list the searcher too. */
  isExact?: boolean;
}

/** Splits `step`: those who also meet the first of `preferences` come first, and those who meet none last. */
export function refineStep(step: Step, preferences: TermQuery[]): Step[] {
  return [...preferences.map((preference) => restrictStep(step, preference)), step];
}

export function restrictStep({ query, heading, isExact }: Step, condition: TermQuery): Step {
  return { query: matchAll([query, condition]), heading, isExact };
}

/** Returns one step for any of `alternatives`, or none if there are none. */
export function buildSteps(alternatives: TermQuery[], options: Partial<Step> = {}): Step[] {
  return alternatives.length > 0 ? [{ query: matchAny(alternatives), heading: null, ...options }] : [];
}
