const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const SEPARATED_DATE = /^(\d{4})[\s./。年-]+(\d{1,2})[\s./。月-]+(\d{1,2})\s*[日号]?$/;

/** Turns 20300517, 2030.5.17 or 2030年5月17日 into 2030-05-17. Other text is returned as it is. */
export function normalizeTypedDate(text: string): string {
  const foldedText = text.normalize('NFKC').trim();
  const match = COMPACT_DATE.exec(foldedText) ?? SEPARATED_DATE.exec(foldedText);
  if (!match) return text;
  return match
    .slice(1)
    .map((part) => part.padStart(2, '0'))
    .join('-');
}
