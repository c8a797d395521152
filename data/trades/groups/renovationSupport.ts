import type { GroupContent } from '../types';

export const RENOVATION_SUPPORT: GroupContent = {
  icon: 'tools',
  hazard: null,
  keywords: { zh: '装修配套, 零活', en: 'odd job, handyman' },
  symptoms: [
    { zh: '家里有些零活需要师傅处理', en: 'I have a few odd jobs around the home' },
    { zh: '装修收尾，有几处需要修补', en: 'A few things need fixing after a refit' },
    { zh: '不确定找哪个工种，请上门看看', en: "I'm not sure who I need; please visit" },
  ],
  trades: {
    leak_sealing: {
      icon: 'water-off',
      hazard: 'leak',
      keywords: {
        zh: '补漏, 漏水, 渗水, 漏雨, 屋顶, 楼下, 天花板, 外墙, 打胶',
        en: 'seep, leak, roof, sealant, ceiling, downstairs',
      },
      symptoms: [
        { zh: '卫生间往楼下渗水，需要查漏', en: 'My bathroom leaks into the flat below' },
        { zh: '一下雨窗边和外墙就渗水', en: 'Rain seeps in around the window' },
        { zh: '天花板在滴水，找不到漏点', en: "The ceiling drips and I can't see why" },
      ],
    },
    drilling: {
      icon: 'screw-lag',
      keywords: { zh: '打孔, 钻孔, 开孔, 打洞, 打眼, 水钻', en: 'drill, hole' },
      symptoms: [
        { zh: '需要在外墙打一个空调孔', en: 'Drill a hole for an air conditioner' },
        { zh: '厨房需要打油烟机排烟孔', en: 'Drill a vent hole for the range hood' },
        { zh: '瓷砖墙上要打孔装置物架', en: 'Drill into tiles to hang a shelf' },
      ],
    },
    demolition: {
      icon: 'hammer',
      keywords: { zh: '拆除, 拆旧, 砸墙, 拆墙, 敲墙, 铲墙', en: 'demolish, knock down, strip out' },
      symptoms: [
        { zh: '有一面非承重墙需要拆除', en: 'Knock down a non-structural wall' },
        { zh: '厨房卫生间的旧瓷砖要拆掉', en: 'Strip the old kitchen and bathroom tiles' },
        { zh: '旧房装修前需要整体拆旧', en: 'Strip out a flat before renovation' },
      ],
    },
    partitions: {
      icon: 'wall',
      keywords: {
        zh: '隔断, 隔墙, 砌墙, 轻钢龙骨, 隔音',
        en: 'partition, drywall, stud wall, soundproof',
      },
      symptoms: [
        { zh: '想把一个房间隔成两间', en: 'I want to split one room into two' },
        { zh: '办公室需要做玻璃隔断', en: 'The office needs glass partitions' },
        { zh: '卫生间想做干湿分离隔断', en: 'Fit a screen to divide the bathroom' },
      ],
    },
    balcony_enclosure: {
      icon: 'balcony',
      keywords: { zh: '阳台, 封窗, 窗户, 断桥铝, 阳光房, 换玻璃', en: 'balcony, window, sunroom' },
      symptoms: [
        { zh: '阳台想封起来，需要上门量尺', en: 'Measure up to enclose my balcony' },
        { zh: '旧窗户漏风，想换断桥铝窗', en: 'Replace old, draughty windows' },
        { zh: '露台想搭一个玻璃阳光房', en: 'I want a sunroom on the terrace' },
      ],
    },
    screens: {
      icon: 'window-closed-variant',
      keywords: {
        zh: '纱窗, 纱门, 金刚网, 防盗窗, 防蚊',
        en: 'fly screen, mosquito, mesh, window screen',
      },
      symptoms: [
        { zh: '纱窗破了，需要更换纱网', en: 'A torn window screen needs new mesh' },
        { zh: '几扇窗户想定做金刚网纱窗', en: 'I want security screens made to measure' },
        { zh: '纱门卡住了，推拉不顺畅', en: 'The screen door sticks in its track' },
      ],
    },
    debris_removal: {
      icon: 'delete-sweep',
      keywords: { zh: '垃圾, 清运, 建渣, 渣土, 旧家具', en: 'rubbish, waste, trash, junk, rubble' },
      symptoms: [
        { zh: '装修垃圾已装袋，需要运走', en: 'Bagged rubble needs taking away' },
        { zh: '旧沙发和床垫需要搬走处理', en: 'Take away an old sofa and mattress' },
        { zh: '没有电梯，垃圾需要背下楼', en: "Carry waste downstairs; there's no lift" },
      ],
    },
    sand_and_cement_delivery: {
      icon: 'dump-truck',
      keywords: { zh: '沙子, 水泥, 黄沙, 砂石, 红砖, 建材', en: 'sand, cement, brick' },
      symptoms: [
        { zh: '需要沙子水泥，送货上楼', en: 'Deliver sand and cement to my floor' },
        { zh: '贴砖还差几袋水泥和黄沙', en: 'I need a few more bags to finish tiling' },
        { zh: '需要一批红砖，送到工地', en: 'Deliver a load of bricks to the site' },
      ],
    },
    moving: {
      icon: 'truck',
      keywords: { zh: '搬家, 搬运, 搬, 拉货, 货车', en: 'move, mover, removals, van' },
      symptoms: [
        { zh: '同城搬家，有家具和家电', en: 'A local move with furniture and appliances' },
        { zh: '有几件大件需要搬上楼', en: 'Carry a few heavy items upstairs' },
        { zh: '行李不多，需要一辆小货车', en: 'A small move that needs one small van' },
      ],
    },
    furniture_assembly: {
      icon: 'sofa-single',
      keywords: {
        zh: '家具, 组装, 衣柜, 床, 书桌, 宜家',
        en: 'assemble, furniture, flat pack, wardrobe, bed, ikea',
      },
      symptoms: [
        { zh: '网购的衣柜到了，需要组装', en: 'A flat-pack wardrobe needs assembling' },
        { zh: '一张床和两个床头柜要组装', en: 'Assemble a bed and two bedside tables' },
        { zh: '搬家前后家具需要拆装', en: 'Take furniture apart and rebuild it' },
      ],
    },
    hvac: {
      icon: 'hvac',
      keywords: {
        zh: '暖通, 新风, 中央空调, 风管, 通风, 排气扇',
        en: 'ventilation, duct, central air',
      },
      symptoms: [
        { zh: '想装新风系统，需要上门设计', en: 'Plan and fit a fresh-air system' },
        { zh: '中央空调有的房间不出风', en: "Central air doesn't reach some rooms" },
        { zh: '店里需要安装排风管道', en: 'Our shop needs exhaust ducts fitted' },
      ],
    },
    general_labour: {
      icon: 'account-group',
      keywords: { zh: '杂工, 小工, 力工, 临时工, 零工', en: 'labourer, laborer, helper' },
      symptoms: [
        { zh: '需要一名小工帮忙干一天', en: 'I need a labourer for one day' },
        { zh: '装修材料需要人工搬上楼', en: 'Carry building materials upstairs' },
        { zh: '工地需要人手清理现场', en: 'We need hands to clear up the site' },
      ],
    },
  },
};
