// Wrong guesses make an address's new codes longer instead of locking it. docs/sign-in.md derives the odds.
import { CODE_LENGTHS, MAX_CODE_LENGTH } from '@crewfolk/contract/auth';

/** The number of wrong guesses at an address from which it gets no new codes of `length`. */
function getIssueThreshold(length: number): number {
  return length === MAX_CODE_LENGTH ? Infinity : 10 ** length / 10_000;
}

/** A code outlasts its issue threshold by this factor, so guessing rarely ends one that is on its way. */
const EXPIRY_FACTOR = 5;

export function chooseCodeLength(wrongGuessCount: number): number {
  return CODE_LENGTHS.find((length) => wrongGuessCount < getIssueThreshold(length)) ?? MAX_CODE_LENGTH;
}

export function isCodeLengthSafe(length: number, wrongGuessCount: number): boolean {
  return wrongGuessCount <= getIssueThreshold(length) * EXPIRY_FACTOR;
}
