import type { GroupContent } from '../types';

export const APPLIANCE_INSTALLATION: GroupContent = {
  icon: 'power-plug',
  hazard: null,
  keywords: { zh: '安装, 装, 拆装, 新买', en: 'install, installation, fit, mount, new' },
  symptoms: [
    { zh: '新买的家电到了，需要安装', en: 'A new appliance needs installing' },
    { zh: '搬家后家电需要重新安装', en: 'Reinstall my appliances after a move' },
    { zh: '需要拆下旧机，再装上新机', en: 'Remove the old unit and fit the new one' },
  ],
  trades: {
    air_conditioner_installation: {
      icon: 'air-conditioner',
      keywords: {
        zh: '空调, 移机, 挂机, 柜机',
        en: 'ac, aircon, air conditioner, air conditioning',
      },
      symptoms: [
        { zh: '新买的挂机空调需要安装', en: 'Install a new wall-mounted unit' },
        { zh: '搬家需要空调拆机再安装', en: 'Move my air conditioner to a new home' },
        { zh: '空调想换位置，需要加长铜管', en: 'Move the unit and extend its pipes' },
      ],
    },
    water_heater_installation: {
      icon: 'water-boiler',
      keywords: { zh: '热水器, 小厨宝', en: 'water heater' },
      symptoms: [
        { zh: '新买的电热水器需要安装', en: 'Install a new electric water heater' },
        { zh: '燃气热水器需要拆旧换新', en: 'Replace an old gas water heater' },
        { zh: '厨房水槽下想装一个小厨宝', en: 'Fit a small heater under the kitchen sink' },
      ],
    },
    tv_installation: {
      icon: 'television',
      keywords: {
        zh: '电视, 电视机, 挂电视, 挂架, 投影仪',
        en: 'tv, television, bracket, projector',
      },
      symptoms: [
        { zh: '电视需要挂墙，已有挂架', en: 'Mount my TV; I have the bracket' },
        { zh: '电视需要挂墙，请师傅带挂架', en: 'Mount my TV; please bring a bracket' },
        { zh: '投影仪和幕布需要安装调试', en: 'Install a projector and its screen' },
      ],
    },
    hood_installation: {
      icon: 'fan',
      keywords: { zh: '油烟机, 抽油烟机, 烟机, 止逆阀, 烟管', en: 'hood, range hood, extractor' },
      symptoms: [
        { zh: '新买的油烟机需要上门安装', en: 'Install a new range hood' },
        { zh: '旧油烟机要拆掉，换装新的', en: 'Replace my old range hood with a new one' },
        { zh: '烟道串味，需要更换止逆阀', en: 'Fit a damper to stop smells coming back' },
      ],
    },
    washer_installation: {
      icon: 'washing-machine',
      keywords: { zh: '洗衣机, 烘干机, 叠放', en: 'washer, washing machine, dryer' },
      symptoms: [
        { zh: '新洗衣机需要接水管并调平', en: 'Connect and level a new washer' },
        { zh: '洗衣机和烘干机要叠放安装', en: 'Stack a dryer on top of the washer' },
        { zh: '想把洗衣机移到阳台上使用', en: 'Move the washer out to the balcony' },
      ],
    },
    stove_installation: {
      icon: 'gas-burner',
      hazard: 'gas',
      keywords: { zh: '燃气灶, 煤气灶, 灶, 集成灶, 燃气管', en: 'stove, hob, cooker, gas hose' },
      symptoms: [
        { zh: '新买的燃气灶需要上门安装', en: 'Install a new gas stove' },
        { zh: '换了新灶具，台面需要扩孔', en: 'Widen the worktop cut-out for a new hob' },
        { zh: '集成灶需要安装并接好烟管', en: 'Install and vent an integrated cooker' },
      ],
    },
    furniture_installation: {
      icon: 'sofa',
      keywords: {
        zh: '晾衣架, 家具, 窗帘杆, 置物架, 浴室柜, 镜子',
        en: 'shelf, furniture, curtain rail, mirror, drying rack',
      },
      symptoms: [
        { zh: '阳台需要安装升降晾衣架', en: 'Fit a ceiling drying rack on the balcony' },
        { zh: '窗帘杆和置物架需要安装', en: 'Put up curtain rails and shelves' },
        { zh: '浴室柜和镜子需要固定上墙', en: 'Mount a bathroom cabinet and mirror' },
      ],
    },
    other_appliance_installation: {
      keywords: {
        zh: '洗碗机, 净水器, 烤箱, 冰箱, 垃圾处理器',
        en: 'dishwasher, purifier, oven, fridge',
      },
    },
  },
};
