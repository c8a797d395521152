/**
 * Each syllable, followed by the keyword characters that are read that way. It stands in for a
 * 300 KB pinyin library; a test fails when a keyword uses a character that is missing here.
 */
const READINGS = `
  a阿 an安 ba把霸 bai摆 ban板搬 bang绑棒 bao爆保宝 bei备 ben本 bi闭壁笔 bian便 biao表 bing病冰
  bo玻波 bu布不补 ca擦 cai材菜 cao槽草 ce厕测 cha查插 chai拆 chan铲 chao潮 che车 cheng成程
  chi池 chong冲虫 chou抽 chu橱除厨处 chuang窗床 chui垂 ci瓷祠磁 da搭大打 dai带 dao盗道 deng灯
  di地滴 dian电点 diao吊 die叠 ding顶丁 diu丢 dong动洞冻 du堵毒 duan断短 dun蹲 fa发阀
  fan翻返反 fang防房仿放 fen分粪粉 feng缝封风 fu氟复 gai改 gan干杆 gang钢岗刚缸 gao膏告高搞
  ge隔 gong工供 gou构垢 gu鼓古骨故 gua挂 guan关管观 guang广光 gui柜 guo果锅 hai害 han焊 he合
  hei黑 hong红烘 hou后 hu户护忽 hua花化 huai坏 huan换 huang黄荒 hui卉 hun混 huo活货火
  ji集计圾积机记 jia架家甲假加 jian监建检剪 jiang匠 jiao胶脚浇角铰焦 jie接结洁 jin筋金紧进禁
  jing景净镜 jiu旧 ju具 juan卷 ka卡 kai开 kao烤 kong空控孔 kou扣 ku库 kuan宽 la垃拉蜡 lan栏蓝
  lao老 le了 leng冷 li理璃力里 lian帘脸链 liang量凉亮晾 lie裂 lin林临淋 ling零铃 long龙
  lou漏楼 lu路炉 luo络 lv铝绿滤 ma马码 mai买 man慢 mei美霉没煤镁 men门 mi米密 mian面 mo模
  mu木幕 nao脑 neng能 ni泥腻逆 ning凝 nuan暖 pai牌排 pao跑泡抛 pei配 pen盆喷 pi皮 pian片
  ping平坪屏 pu铺 qi漆气器砌汽 qiang墙 qiao敲桥 qing青轻清 qu去 quan醛 ran燃 re热 ru乳 ruo弱
  sa洒 sao扫 se塞 sha纱沙砂 shan扇山 shang上 shao烧 she摄设 shen渗 sheng生声
  shi试石师施时匙视室 shou收手 shu树书疏 shua刷 shuai甩 shuang霜 shui水 si丝死 song送 suo所锁
  ta榻 tai台太 tang堂 tao套 ti踢 tian天 tiao调跳 tie贴铁 ting亭停庭 tong通桶统 tou头投 tu图土
  tui推 tuo脱 wa瓦 wai外 wan碗 wang网忘 wei味维卫微 wen蚊纹 wu屋污物 xi洗吸系硒 xia下
  xian线现险 xiang像箱响 xiao效小消 xin新芯 xing型 xiu修锈 ya压 yan验岩眼烟 yang阳央养 yao钥
  ye页 yi衣宜姨艺异移仪 yin音印饮 ying影 you油由有 yu雨淤浴鱼 yuan园院 yun运 za砸杂 zai栽
  zang脏 zao造灶 zha渣闸 zhai宅 zhang障 zhao找招着 zhen真 zheng政 zhi纸智植支指治直制止置
  zhong种中钟 zhu筑主 zhuan砖转 zhuang装 zhuo桌 zi子字 zu组租 zuan钻 zuo坐座作
`;

let syllablesByCharacter: Map<string, string> | undefined;

function parseReadings(): Map<string, string> {
  const syllables = new Map<string, string>();
  for (const [, syllable = '', characters = ''] of READINGS.matchAll(/([a-z]+)(\S+)/g)) {
    for (const character of characters) syllables.set(character, syllable);
  }
  return syllables;
}

/** Returns one toneless syllable per character; a character with no reading is returned as is. */
export function getKeywordSyllables(keyword: string): string[] {
  const syllables = (syllablesByCharacter ??= parseReadings());
  return [...keyword].map((character) => syllables.get(character) ?? character);
}
