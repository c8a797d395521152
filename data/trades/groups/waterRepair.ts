import type { GroupContent } from '../types';

export const WATER_REPAIR: GroupContent = {
  icon: 'pipe-wrench',
  hazard: 'leak',
  keywords: {
    zh: '漏水, 漏, 滴水, 修, 维修, 坏了, 换, 水工',
    en: 'plumber, leak, drip, repair, fix, broken, replace',
  },
  symptoms: [
    { zh: '家里有地方漏水，找不到漏点', en: "Water is leaking and I can't find where" },
    { zh: '水压突然变小，需要检查', en: 'The water pressure has suddenly dropped' },
    { zh: '阀门关不严，需要换新的', en: "A valve won't shut off and needs replacing" },
  ],
  trades: {
    toilet_repair: {
      icon: 'toilet',
      keywords: {
        zh: '马桶, 坐便器, 厕所, 漏水, 水箱, 不上水, 冲水',
        en: 'toilet, cistern, flush, leak, loo',
      },
      symptoms: [
        { zh: '马桶水箱一直流水停不下来', en: 'The toilet keeps running' },
        { zh: '马桶底座往外渗水，有异味', en: 'The toilet leaks at the base' },
        { zh: '马桶按键失灵，冲不了水', en: "The flush button doesn't work" },
      ],
    },
    basin_repair: {
      icon: 'countertop',
      keywords: {
        zh: '台盆, 洗手盆, 洗手池, 洗脸盆, 水槽, 菜盆, 水池, 漏水',
        en: 'basin, sink, washbasin, vanity, leak',
      },
      symptoms: [
        { zh: '台盆下面的下水管漏水', en: 'The pipe under the basin is leaking' },
        { zh: '台盆松动了，需要重新固定', en: 'The basin is loose and needs refixing' },
        { zh: '洗手盆裂了，想换个新的', en: 'The basin is cracked and needs replacing' },
      ],
    },
    tap_repair: {
      icon: 'faucet',
      keywords: {
        zh: '水龙头, 滴水, 漏水, 龙头, 角阀, 关不紧',
        en: 'tap, drip, leak, faucet, mixer',
      },
      symptoms: [
        { zh: '水龙头关不紧，一直滴水', en: "The tap keeps dripping when it's off" },
        { zh: '水龙头根部漏水，需要维修', en: 'The tap is leaking at its base' },
        { zh: '新水龙头已买好，需要更换', en: 'I have a new tap and need it fitted' },
      ],
    },
    shower_repair: {
      icon: 'shower-head',
      keywords: {
        zh: '花洒, 淋浴, 喷头, 混水阀, 浴缸, 漏水',
        en: 'shower, shower head, hose, bathtub, leak',
      },
      symptoms: [
        { zh: '花洒出水很小，忽冷忽热', en: 'The shower is weak and runs hot and cold' },
        { zh: '花洒软管接口处一直漏水', en: 'The shower hose leaks at the joint' },
        { zh: '想换一套新的淋浴花洒', en: 'I want a new shower set fitted' },
      ],
    },
    pipe_repair: {
      icon: 'pipe-leak',
      keywords: {
        zh: '漏水, 水管, 爆管, 爆了, 冻裂, 管道, 阀门, 跑水, 水管工',
        en: 'leak, pipe, burst, flood, valve, plumber',
      },
      symptoms: [
        { zh: '水管爆了，正在大量漏水', en: 'A pipe has burst and is pouring water' },
        { zh: '水管接头处一直在滴水', en: 'A pipe joint keeps dripping' },
        { zh: '墙面潮湿，怀疑暗管漏水', en: 'A damp wall suggests a hidden leak' },
      ],
    },
    pressure_test: {
      icon: 'gauge',
      hazard: null,
      keywords: {
        zh: '打压, 试压, 测漏, 查漏, 水压, 水表',
        en: 'water pressure, leak detection, water meter',
      },
      symptoms: [
        { zh: '水管改造完，需要打压测试', en: 'New pipework needs a pressure test' },
        { zh: '不用水时水表也在转，请测漏', en: 'The meter turns with every tap off' },
        { zh: '地暖管道需要打压查漏', en: 'Pressure-test the floor-heating pipes' },
      ],
    },
  },
};
