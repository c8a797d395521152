import type { GroupContent } from '../types';

export const CONSTRUCTION: GroupContent = {
  icon: 'account-hard-hat',
  hazard: null,
  keywords: { zh: '工地, 工程, 施工, 建筑', en: 'builder, building site, construction' },
  symptoms: [
    { zh: '工地需要工人，工期可以面谈', en: 'Our site needs workers, dates to agree' },
    { zh: '自建房准备开工，需要施工队', en: 'I need a crew to build a house' },
    { zh: '有一处小工程，请到现场报价', en: 'Please quote on site for a small job' },
  ],
  trades: {
    rebar: {
      icon: 'grid',
      keywords: { zh: '钢筋, 绑钢筋, 植筋', en: 'steel fixer, reinforcement' },
      symptoms: [
        { zh: '自建房基础需要绑扎钢筋', en: 'Tie the rebar for a house foundation' },
        { zh: '现浇楼板需要植筋和绑扎', en: 'Anchor and tie rebar for a floor slab' },
        { zh: '工地缺钢筋工，按图纸施工', en: 'Our site needs steel fixers' },
      ],
    },
    formwork: {
      icon: 'cube-outline',
      keywords: { zh: '模板, 支模, 拆模, 混凝土, 现浇', en: 'concrete, shuttering' },
      symptoms: [
        { zh: '楼板和梁柱需要支模板', en: 'Put up forms for slabs, beams and columns' },
        { zh: '现浇楼梯需要师傅支模', en: 'I need formwork for concrete stairs' },
        { zh: '混凝土已养护好，需要拆模', en: 'The concrete has cured; strip the forms' },
      ],
    },
    scaffolding: {
      icon: 'ladder',
      keywords: { zh: '脚手架, 搭架子', en: 'scaffold, scaffolder' },
      symptoms: [
        { zh: '外墙施工需要搭脚手架', en: 'I need scaffolding for an outside wall' },
        { zh: '工程已完工，需要拆除脚手架', en: 'The job is done; take the scaffold down' },
        { zh: '室内挑高较高，需要搭架子', en: 'A high ceiling needs an indoor scaffold' },
      ],
    },
    welding: {
      icon: 'fire',
      keywords: {
        zh: '焊, 电焊, 焊接, 焊工, 护栏, 铁门, 钢结构, 不锈钢',
        en: 'weld, welder, railing, metalwork',
      },
      symptoms: [
        { zh: '铁门合页断了，需要焊接', en: 'A broken gate hinge needs welding' },
        { zh: '阳台护栏开焊，需要加固', en: 'The balcony railing has a broken weld' },
        { zh: '想焊一个钢结构的雨棚', en: 'I want a steel canopy welded' },
      ],
    },
    landscaping: {
      icon: 'tree',
      keywords: { zh: '绿化, 园林, 种树, 铺草坪', en: 'turf, tree planting' },
      symptoms: [
        { zh: '场地需要铺草坪、种树苗', en: 'Lay turf and plant young trees' },
        { zh: '小区绿化带需要补种改造', en: "Replant the estate's green areas" },
        { zh: '几棵大树需要移栽到别处', en: 'Several large trees need moving' },
      ],
    },
    curtain_wall: {
      icon: 'office-building',
      keywords: { zh: '幕墙, 玻璃幕墙, 铝板, 外墙', en: 'facade, glazing' },
      symptoms: [
        { zh: '幕墙玻璃破损，需要更换', en: 'A broken facade pane needs replacing' },
        { zh: '幕墙胶条老化，下雨渗水', en: 'The facade seals let the rain in' },
        { zh: '门面需要安装铝板幕墙', en: 'Fit aluminium panels to a shopfront' },
      ],
    },
    stone_cladding: {
      icon: 'view-dashboard',
      keywords: { zh: '石材, 干挂, 大理石, 花岗岩', en: 'stone, marble, granite' },
      symptoms: [
        { zh: '外墙需要干挂花岗岩石材', en: 'Clad an outside wall in granite' },
        { zh: '大厅背景墙要挂大理石', en: 'Hang marble on a lobby wall' },
        { zh: '墙面石材松动，需要加固', en: 'Loose stone panels need securing' },
      ],
    },
    heritage_building: {
      icon: 'temple-buddhist',
      keywords: { zh: '古建, 仿古, 老宅, 祠堂, 凉亭, 青瓦', en: 'heritage, restoration, pavilion' },
      symptoms: [
        { zh: '老宅屋顶青瓦需要翻修', en: 'An old house needs its roof retiled' },
        { zh: '木梁和门窗腐朽，需要修缮', en: 'Rotten beams and frames need restoring' },
        { zh: '院子里想建一座仿古凉亭', en: 'I want a traditional pavilion built' },
      ],
    },
    signage: {
      icon: 'storefront',
      keywords: { zh: '招牌, 门头, 广告牌, 灯箱, 发光字', en: 'sign, billboard, light box' },
      symptoms: [
        { zh: '新店需要制作安装门头招牌', en: 'Make and fit a sign for a new shop' },
        { zh: '招牌上有几个发光字不亮了', en: 'Some letters on our sign have gone dark' },
        { zh: '旧广告牌需要拆除并运走', en: 'Take down and remove an old billboard' },
      ],
    },
  },
};
