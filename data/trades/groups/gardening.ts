import type { GroupContent } from '../types';

export const GARDENING: GroupContent = {
  icon: 'flower',
  hazard: null,
  keywords: { zh: '园艺, 花草, 植物', en: 'garden, plant' },
  symptoms: [
    { zh: '院子里的花草需要打理', en: 'The plants in my yard need looking after' },
    { zh: '想把阳台布置成小花园', en: 'I want to turn my balcony into a garden' },
    { zh: '需要花土和肥料，送货上门', en: 'Deliver potting soil and fertiliser' },
  ],
  trades: {
    gardener: {
      icon: 'grass',
      keywords: {
        zh: '园丁, 花匠, 修剪, 除草, 草坪, 病虫害, 院子',
        en: 'lawn, prune, weed, mow, hedge',
      },
      symptoms: [
        { zh: '院子里的树木和绿篱要修剪', en: 'The trees and hedges need pruning' },
        { zh: '草坪需要修剪并清除杂草', en: 'Mow the lawn and clear the weeds' },
        { zh: '花木生虫发黄，需要打药', en: 'My plants have pests and are yellowing' },
      ],
    },
    landscape_designer: {
      icon: 'forest',
      keywords: { zh: '庭院, 花园, 景观, 鱼池, 假山', en: 'garden design, courtyard, pond' },
      symptoms: [
        { zh: '一楼的小院想做整体设计', en: 'I want a design for a small courtyard' },
        { zh: '屋顶露台想改造成花园', en: 'Turn a roof terrace into a garden' },
        { zh: '院子里想做鱼池和假山', en: 'I want a pond and rockery in the yard' },
      ],
    },
    plant_delivery: {
      icon: 'flower',
      keywords: { zh: '绿植, 盆栽, 花卉, 送花, 租摆', en: 'houseplant, flower, potted plant' },
      symptoms: [
        { zh: '新家想买几盆绿植，送货上门', en: 'Deliver a few plants for my new home' },
        { zh: '办公室需要绿植租摆和养护', en: 'Supply and look after office plants' },
        { zh: '店铺开业，需要配送一批盆栽', en: 'Deliver potted plants for a shop opening' },
      ],
    },
    green_walls: {
      icon: 'leaf',
      keywords: {
        zh: '绿植墙, 垂直绿化, 仿真植物',
        en: 'living wall, plant wall, vertical garden',
      },
      symptoms: [
        { zh: '前台想做一面绿植背景墙', en: 'I want a living wall behind reception' },
        { zh: '植物墙部分枯萎，需要补种', en: 'Part of our green wall needs replanting' },
        { zh: '植物墙的自动浇水系统坏了', en: "The green wall's irrigation has failed" },
      ],
    },
  },
};
