import { customPinyin, pinyin } from 'pinyin-pro';

export interface PlaceNames {
  /** The name without its ethnic groups and administrative suffix: 延边 for 延边朝鲜族自治州. */
  shortName: string;
  nameEn: string;
  pinyin: string;
}

// Readings that are particular to place names and that pinyin-pro's dictionary lacks.
customPinyin({
  都: 'du',
  什: 'shi',
  蚌山: 'beng shan',
  泌阳: 'bi yang',
  称多: 'chen duo',
  大埔: 'da bu',
  大城: 'da cheng',
  大箐山: 'da qing shan',
  调兵山: 'diao bing shan',
  繁峙: 'fan shi',
  涡阳: 'guo yang',
  红寺堡: 'hong si bu',
  洪洞: 'hong tong',
  黄陂: 'huang pi',
  珲春: 'hun chun',
  筠连: 'jun lian',
  乐亭: 'lao ting',
  六合: 'lu he',
  闵行: 'min hang',
  民乐: 'min le',
  牟定: 'mou ding',
  穆棱: 'mu ling',
  单县: 'shan xian',
  召陵: 'shao ling',
  歙县: 'she xian',
  宕昌: 'tang chang',
  万柏林: 'wan bai lin',
  吴堡: 'wu bu',
  浚县: 'xun xian',
  尉犁: 'yu li',
  蔚县: 'yu xian',
  乐清: 'yue qing',
  曾都: 'zeng du',
});

/** Established English spellings that differ from pinyin, by short name. */
const CONVENTIONAL_SPELLINGS: Record<string, string> = {
  陕西: 'Shaanxi',
  内蒙古: 'Inner Mongolia',
  西藏: 'Tibet',
  哈尔滨: 'Harbin',
  齐齐哈尔: 'Qiqihar',
  呼和浩特: 'Hohhot',
  鄂尔多斯: 'Ordos',
  呼伦贝尔: 'Hulunbuir',
  巴彦淖尔: 'Bayannur',
  乌兰察布: 'Ulanqab',
  锡林郭勒: 'Xilingol',
  阿拉善: 'Alxa',
  拉萨: 'Lhasa',
  日喀则: 'Shigatse',
  林芝: 'Nyingchi',
  那曲: 'Nagqu',
  格尔木: 'Golmud',
  乌鲁木齐: 'Urumqi',
  克拉玛依: 'Karamay',
  吐鲁番: 'Turpan',
  库尔勒: 'Korla',
  阿克苏: 'Aksu',
  喀什: 'Kashgar',
  和田: 'Hotan',
  伊犁: 'Ili',
  阿勒泰: 'Altay',
};

/** Administrative suffixes, longest first, with their English terms. */
const SUFFIX_TERMS: Record<string, string> = {
  行政委员会: '',
  自治区: '',
  自治州: 'Prefecture',
  自治县: 'County',
  自治旗: 'Banner',
  地区: 'Prefecture',
  新区: 'New Area',
  林区: 'Forestry District',
  矿区: 'Mining District',
  特区: 'Special District',
  省: '',
  市: '',
  盟: 'League',
  区: 'District',
  县: 'County',
  旗: 'Banner',
};

const ETHNIC_GROUPS =
  '满|回|藏|苗|彝|壮|侗|瑶|白|傣|黎|佤|畲|水|土|羌|怒|各|蒙古|维吾尔|布依|朝鲜|土家|哈尼|哈萨克|傈僳|' +
  '拉祜|东乡|纳西|景颇|达斡尔|仫佬|布朗|撒拉|毛南|仡佬|普米|保安|裕固|独龙';
/** These groups also appear in names without 族. */
const BARE_ETHNIC_GROUPS = '蒙古|维吾尔|哈萨克|柯尔克孜|锡伯|塔吉克';
/** Short names whose last characters only look like an ethnic group (蒙古) or a suffix (林区). */
const INDIVISIBLE_NAMES = '内蒙古|万柏林';

/** A short name has at least two characters, so 清新区 is 清新 + 区 and 单县 does not match. */
const NAME_PATTERN = new RegExp(
  `^(${INDIVISIBLE_NAMES}|.{2,}?)(?:(?:${ETHNIC_GROUPS})族|${BARE_ETHNIC_GROUPS}|族)*(${Object.keys(SUFFIX_TERMS).join('|')})$`,
);

/** Joins syllables by the rules of pinyin orthography: Xi'an, Lüliang. */
function romanizeSyllables(syllables: string[]): string {
  const word = syllables
    .map((syllable, index) => (index > 0 && /^[aeo]/.test(syllable) ? `'${syllable}` : syllable))
    .join('')
    .replaceAll('v', 'ü');
  return word.charAt(0).toUpperCase() + word.slice(1);
}

export function deriveNames(name: string): PlaceNames {
  const [, shortName = name, suffix = name.slice(-1)] = NAME_PATTERN.exec(name) ?? [];
  const term = SUFFIX_TERMS[suffix];
  if (term === undefined) throw new Error(`Name ${name} has no known administrative suffix`);

  const syllables = pinyin(name, { toneType: 'none', v: true, type: 'array' });
  const spelling =
    CONVENTIONAL_SPELLINGS[shortName] ?? romanizeSyllables(syllables.slice(0, shortName.length));
  return { shortName, nameEn: `${spelling} ${term}`.trim(), pinyin: syllables.join(' ') };
}
