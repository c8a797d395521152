import { removeDigitSeparators } from '@jianglin/contract';

/** Returns up to `digitCount` digits from typed text, or the code within a pasted SMS. */
export function extractDigitCode(text: string, digitCount: number): string {
  const digitRuns: string[] = removeDigitSeparators(text).match(/\d+/g) ?? [];
  const code = digitRuns.find((digitRun) => digitRun.length === digitCount);
  return code ?? digitRuns.join('').slice(0, digitCount);
}
