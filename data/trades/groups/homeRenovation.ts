import type { GroupContent } from '../types';

export const HOME_RENOVATION: GroupContent = {
  icon: 'format-paint',
  hazard: null,
  keywords: { zh: '装修, 翻新, 改造', en: 'renovate, remodel, decorate' },
  symptoms: [
    { zh: '旧房想局部翻新，请上门看看', en: 'I want to renovate part of an old flat' },
    { zh: '毛坯房准备装修，需要报价', en: 'I need a quote to fit out a bare flat' },
    { zh: '厨房和卫生间想重新装修', en: 'I want to redo the kitchen and bathroom' },
  ],
  trades: {
    plumbing_and_wiring: {
      icon: 'pipe-wrench',
      keywords: { zh: '水电, 水电工, 改水, 改电, 布线, 开槽', en: 'rewire, new wiring, plumbing' },
      symptoms: [
        { zh: '全屋水电需要重新改造', en: 'The whole flat needs new pipes and wiring' },
        { zh: '厨房想改水管，再加几个插座', en: 'Move kitchen pipes and add some sockets' },
        { zh: '老房电线老化，想全部换新', en: 'The old wiring all needs replacing' },
      ],
    },
    tiling: {
      icon: 'view-grid',
      keywords: { zh: '瓦工, 泥工, 瓷砖, 贴砖, 地砖, 墙砖, 美缝, 空鼓', en: 'tile, tiler, grout' },
      symptoms: [
        { zh: '几块墙砖空鼓脱落，需要重贴', en: 'Some wall tiles have come loose' },
        { zh: '地砖开裂了，需要更换几块', en: 'A few cracked floor tiles need replacing' },
        { zh: '厨房和卫生间需要贴砖', en: 'The kitchen and bathroom need tiling' },
      ],
    },
    carpentry: {
      icon: 'hand-saw',
      keywords: {
        zh: '木匠, 柜子, 木门, 衣柜, 橱柜, 榻榻米',
        en: 'carpenter, cabinet, woodwork, joiner',
      },
      symptoms: [
        { zh: '想打一组衣柜，需要上门量尺', en: 'Measure up for a built-in wardrobe' },
        { zh: '柜门变形关不上，需要修理', en: "A cabinet door is warped and won't close" },
        { zh: '木门下沉，开关时蹭到地面', en: 'A wooden door sags and scrapes the floor' },
      ],
    },
    painting: {
      icon: 'format-paint',
      keywords: {
        zh: '刷墙, 刷漆, 油漆, 油工, 墙面, 墙皮, 腻子, 乳胶漆, 墙纸, 发霉',
        en: 'paint, painter, plaster, wallpaper, mould, mold',
      },
      symptoms: [
        { zh: '墙皮起鼓脱落，需要修补', en: 'The paint is bubbling and peeling off' },
        { zh: '全屋墙面想重新刷一遍漆', en: 'I want all the walls repainted' },
        { zh: '墙角受潮发霉，需要铲掉重刷', en: 'A damp, mouldy corner needs repainting' },
      ],
    },
    waterproofing: {
      icon: 'umbrella',
      keywords: { zh: '防水, 闭水试验, 防潮, 渗水, 漏水', en: 'waterproof, damp, seep, leak' },
      symptoms: [
        { zh: '卫生间需要重新做防水', en: 'The bathroom needs waterproofing again' },
        { zh: '屋顶防水层老化，需要翻新', en: 'The roof membrane is worn out' },
        { zh: '阳台要做防水和闭水试验', en: 'Waterproof and flood-test the balcony' },
      ],
    },
    flooring: {
      icon: 'layers',
      keywords: {
        zh: '地板, 铺地板, 木地板, 踢脚线, 找平',
        en: 'floorboard, laminate, skirting, wood floor',
      },
      symptoms: [
        { zh: '地板已买好，需要上门铺装', en: 'I have the flooring and need it laid' },
        { zh: '木地板泡水起拱，需要更换', en: 'Wet floorboards have buckled' },
        { zh: '地板踩上去有响声，需要修理', en: 'The floor creaks when we walk on it' },
      ],
    },
    ceilings: {
      icon: 'home-roof',
      keywords: { zh: '天花板, 石膏板, 铝扣板, 集成吊顶', en: 'ceiling, plasterboard' },
      symptoms: [
        { zh: '厨房卫生间要装集成吊顶', en: 'Fit kitchen and bathroom ceiling panels' },
        { zh: '客厅想做一圈石膏板吊顶', en: 'I want a false ceiling in the living room' },
        { zh: '吊顶开裂下沉，需要修复', en: 'The ceiling is cracked and sagging' },
      ],
    },
    heating: {
      icon: 'radiator',
      keywords: {
        zh: '暖气, 地暖, 暖气片, 供暖, 分水器',
        en: 'radiator, underfloor heating, heating',
      },
      symptoms: [
        { zh: '想装暖气片，需要上门设计', en: 'I want radiators planned and fitted' },
        { zh: '新房需要铺设全屋地暖', en: 'A new flat needs underfloor heating' },
        { zh: '有几组暖气片一直不热', en: 'Some of the radiators stay cold' },
      ],
    },
    smart_home: {
      icon: 'home-automation',
      keywords: {
        zh: '智能, 智能开关, 电动窗帘, 监控, 摄像头',
        en: 'smart, automation, camera, cctv',
      },
      symptoms: [
        { zh: '想把全屋开关换成智能开关', en: 'I want smart switches in every room' },
        { zh: '电动窗帘需要安装和调试', en: 'Fit and set up motorised curtains' },
        { zh: '智能设备经常掉线，需要排查', en: 'My smart devices keep going offline' },
      ],
    },
    interior_design: {
      icon: 'floor-plan',
      keywords: { zh: '设计, 设计师, 效果图, 量房, 户型', en: 'designer, floor plan, layout' },
      symptoms: [
        { zh: '新房需要量房并出设计方案', en: 'Measure a new flat and draw up a design' },
        { zh: '小户型想调整布局，增加收纳', en: 'A small flat needs more storage space' },
        { zh: '需要效果图和全套施工图', en: 'I need renderings and working drawings' },
      ],
    },
    renovation_supervision: {
      icon: 'clipboard-check',
      keywords: { zh: '监理, 验房, 验收, 监工', en: 'supervisor, inspection, snagging' },
      symptoms: [
        { zh: '水电刚完工，需要上门验收', en: 'Inspect the finished pipes and wiring' },
        { zh: '新房马上交付，需要验房', en: 'Inspect a new flat before handover' },
        { zh: '没时间盯工地，需要全程监理', en: 'I need someone to oversee the whole job' },
      ],
    },
  },
};
