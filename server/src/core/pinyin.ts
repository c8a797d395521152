/** Returns toneless syllables separated by spaces, with v for ü as on a pinyin keyboard. */
export async function convertToPinyin(text: string): Promise<string> {
  // Loaded on demand: the dictionary is large, and only catalogue changes need it.
  const { pinyin } = await import('pinyin-pro');
  return pinyin(text, { toneType: 'none', v: true, nonZh: 'consecutive' }).toLowerCase();
}
