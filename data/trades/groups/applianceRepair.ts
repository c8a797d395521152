import type { GroupContent } from '../types';

export const APPLIANCE_REPAIR: GroupContent = {
  icon: 'washing-machine',
  hazard: null,
  keywords: {
    zh: '家电, 电器, 修, 维修, 坏了, 故障, 不工作, 不转, 异响, 漏水',
    en: 'appliance, repair, fix, broken, not working, noise, leak',
  },
  symptoms: [
    { zh: '电器通电后没有任何反应', en: "The appliance won't turn on at all" },
    { zh: '使用时有异响，需要检查', en: 'It makes a strange noise when it runs' },
    { zh: '屏幕显示故障代码，无法使用', en: "It shows an error code and won't run" },
  ],
  trades: {
    air_conditioner_repair: {
      icon: 'air-conditioner',
      keywords: {
        zh: '空调, 不制冷, 不制热, 加氟, 不凉',
        en: 'ac, aircon, air conditioner, air conditioning, not cooling',
      },
      symptoms: [
        { zh: '空调不制冷，吹出来是热风', en: 'The air conditioner blows warm air' },
        { zh: '空调室内机一直往下滴水', en: 'The indoor unit is dripping water' },
        { zh: '空调开不了机，显示故障代码', en: "It won't start and shows an error code" },
        { zh: '空调不制热，外机噪音很大', en: "It won't heat and the outside unit is loud" },
      ],
    },
    washer_repair: {
      icon: 'washing-machine',
      keywords: {
        zh: '洗衣机, 不脱水, 不排水, 甩干, 烘干机',
        en: 'washer, washing machine, spin, dryer',
      },
      symptoms: [
        { zh: '洗衣机不排水，也不脱水', en: "The washer won't drain or spin" },
        { zh: '脱水时晃动厉害，噪音很大', en: 'It shakes and bangs during the spin' },
        { zh: '洗衣机底部漏水，需要检查', en: 'Water leaks from under the washer' },
      ],
    },
    hood_repair: {
      icon: 'fan',
      keywords: { zh: '油烟机, 抽油烟机, 烟机, 不吸烟', en: 'hood, range hood, extractor' },
      symptoms: [
        { zh: '油烟机吸力很小，排不出烟', en: 'The hood hardly draws any smoke' },
        { zh: '油烟机按了开关没有反应', en: "The hood doesn't respond to its switch" },
        { zh: '油烟机运转时噪音特别大', en: 'The hood is very loud when it runs' },
      ],
    },
    water_heater_repair: {
      icon: 'water-boiler',
      hazard: 'gas',
      keywords: {
        zh: '热水器, 没热水, 没有热水, 打不着火, 忽冷忽热, 燃气, 煤气, 漏气',
        en: 'water heater, no hot water, gas',
      },
      symptoms: [
        { zh: '热水器打不着火，没有热水', en: "The heater won't light; no hot water" },
        { zh: '洗澡时水温总是忽冷忽热', en: 'The water keeps running hot and cold' },
        { zh: '热水器底部漏水，需要检修', en: 'The water heater leaks from underneath' },
      ],
    },
    fridge_repair: {
      icon: 'fridge',
      keywords: { zh: '冰箱, 冰柜, 不制冷, 结冰', en: 'fridge, refrigerator, freezer' },
      symptoms: [
        { zh: '冰箱不制冷，东西都化了', en: "The fridge isn't cold and food is thawing" },
        { zh: '冷藏室结冰严重，还有积水', en: 'The fridge ices up and collects water' },
        { zh: '冰箱一直响，压缩机不停机', en: 'The fridge is noisy and never cuts out' },
      ],
    },
    solar_heater_repair: {
      icon: 'solar-power-variant',
      keywords: { zh: '太阳能, 真空管, 太阳能热水器', en: 'solar' },
      symptoms: [
        { zh: '太阳能热水器不上水了', en: "The solar heater won't fill with water" },
        { zh: '晴天水也不热，需要检查', en: 'The water stays cold on sunny days' },
        { zh: '太阳能真空管破裂，在漏水', en: 'A cracked solar tube is leaking' },
      ],
    },
    tv_repair: {
      icon: 'television',
      keywords: { zh: '电视, 电视机, 黑屏, 花屏, 没声音', en: 'tv, television, no picture' },
      symptoms: [
        { zh: '电视有声音，但是没有画面', en: 'The TV has sound but no picture' },
        { zh: '电视屏幕出现条纹和花屏', en: 'There are lines across the TV screen' },
        { zh: '电视开不了机，指示灯不亮', en: "The TV won't turn on at all" },
      ],
    },
    boiler_repair: {
      icon: 'radiator',
      hazard: 'gas',
      keywords: {
        zh: '壁挂炉, 锅炉, 暖气不热, 打不着火, 燃气, 煤气, 漏气',
        en: 'boiler, no heating, gas',
      },
      symptoms: [
        { zh: '壁挂炉点不着火，显示故障', en: "The boiler won't light and shows a fault" },
        { zh: '壁挂炉水压总是往下掉', en: 'The boiler keeps losing pressure' },
        { zh: '壁挂炉有热水，但暖气不热', en: 'We have hot water but no heating' },
      ],
    },
    computer_repair: {
      icon: 'laptop',
      keywords: {
        zh: '电脑, 笔记本, 蓝屏, 死机, 装系统, 开不了机, 黑屏',
        en: 'computer, laptop, pc, blue screen',
      },
      symptoms: [
        { zh: '电脑开不了机，屏幕不亮', en: "The computer won't start up" },
        { zh: '电脑很卡，经常蓝屏死机', en: 'The computer is slow and keeps crashing' },
        { zh: '需要重装系统并保留资料', en: 'Reinstall the system and keep my files' },
      ],
    },
    printer_repair: {
      icon: 'printer',
      keywords: { zh: '打印机, 卡纸, 复印机, 硒鼓, 加粉', en: 'printer, paper jam, copier, toner' },
      symptoms: [
        { zh: '打印机总是卡纸，无法打印', en: 'The printer keeps jamming' },
        { zh: '打印出来有黑线，字迹模糊', en: 'Pages come out streaked and blurry' },
        { zh: '电脑连不上打印机，需要调试', en: "The computer can't find the printer" },
      ],
    },
    other_appliance_repair: {
      keywords: {
        zh: '燃气灶, 煤气灶, 灶, 打不着火, 微波炉, 烤箱, 洗碗机, 电磁炉, 净水器, 饮水机',
        en: 'stove, hob, cooker, microwave, oven, dishwasher',
      },
    },
  },
};
