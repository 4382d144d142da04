import { runInNewContext } from 'node:vm';

/**
 * Runs synchronous `work`, and returns undefined if it throws or exceeds `timeoutMs`. Unlike a
 * timer, the vm module can interrupt a regular expression that backtracks.
 */
export function runWithTimeout<Result>(work: () => Result, timeoutMs: number): Result | undefined {
  try {
    return runInNewContext('work()', { work }, { timeout: timeoutMs }) as Result;
  } catch {
    return undefined;
  }
}
