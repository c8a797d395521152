import type { GroupContent } from '../types';

export const APPLIANCE_CLEANING: GroupContent = {
  icon: 'spray-bottle',
  hazard: null,
  keywords: {
    zh: '清洗, 洗, 清洁, 脏, 消毒, 除垢, 异味',
    en: 'clean, wash, dirty, descale, smell',
  },
  symptoms: [
    { zh: '家电很久没洗，需要深度清洗', en: 'An appliance is overdue for a deep clean' },
    { zh: '家里几台家电想一起清洗', en: 'I want several appliances cleaned at once' },
    { zh: '洗衣机内筒有异味，需要拆洗', en: 'The washer drum smells and needs cleaning' },
  ],
  trades: {
    hood_cleaning: {
      icon: 'fan',
      keywords: {
        zh: '油烟机, 抽油烟机, 烟机, 油污, 滴油',
        en: 'hood, range hood, extractor, grease',
      },
      symptoms: [
        { zh: '油烟机油污很厚，需要拆洗', en: 'The hood is thick with grease' },
        { zh: '油烟机往下滴油，吸力变小', en: 'The hood drips oil and draws poorly' },
        { zh: '饭店的烟罩和烟道需要清洗', en: "Clean a restaurant's hood and duct" },
      ],
    },
    air_conditioner_cleaning: {
      icon: 'air-conditioner',
      keywords: {
        zh: '空调, 滤网, 霉味',
        en: 'ac, aircon, air conditioner, air conditioning, filter',
      },
      symptoms: [
        { zh: '空调一开就有霉味，需要清洗', en: 'The air conditioner smells musty' },
        { zh: '两台挂机空调需要深度清洗', en: 'Two wall units need a deep clean' },
        { zh: '柜机空调灰尘多，出风很小', en: 'A dusty floor unit hardly blows any air' },
      ],
    },
    water_heater_cleaning: {
      icon: 'water-boiler',
      keywords: { zh: '热水器, 水垢, 镁棒', en: 'water heater, limescale' },
      symptoms: [
        { zh: '热水器多年没洗，需要除垢', en: 'The water heater needs descaling' },
        { zh: '热水发黄，还有一股异味', en: 'The hot water is yellow and smells' },
        { zh: '想清洗内胆，顺便更换镁棒', en: 'Flush the tank and replace the anode' },
      ],
    },
    fridge_cleaning: {
      icon: 'fridge',
      keywords: { zh: '冰箱, 冰柜, 除冰, 除霜', en: 'fridge, refrigerator, freezer, defrost' },
      symptoms: [
        { zh: '冰箱异味很重，需要清洗消毒', en: 'The fridge smells and needs disinfecting' },
        { zh: '冷冻室冰太厚，需要除冰清洗', en: 'Defrost and clean an iced-up freezer' },
        { zh: '双开门冰箱需要里外清洗', en: 'Clean a large fridge inside and out' },
      ],
    },
    stove_cleaning: {
      icon: 'gas-burner',
      keywords: { zh: '燃气灶, 煤气灶, 灶, 集成灶', en: 'stove, hob, cooker, burner' },
      symptoms: [
        { zh: '燃气灶油垢很厚，需要清洗', en: 'The stove is covered in burnt-on grease' },
        { zh: '炉头火孔堵塞，火苗不均匀', en: 'Clogged burners give an uneven flame' },
        { zh: '集成灶需要整机拆开清洗', en: 'Strip and clean an integrated cooker' },
      ],
    },
    water_dispenser_cleaning: {
      icon: 'cup-water',
      keywords: { zh: '饮水机, 净水器, 滤芯', en: 'dispenser, water cooler, purifier' },
      symptoms: [
        { zh: '饮水机出水有异味，需要消毒', en: "The dispenser's water tastes odd" },
        { zh: '饮水机内胆水垢很多，请清洗', en: 'The dispenser is full of limescale' },
        { zh: '办公室几台饮水机需要清洗', en: 'Clean several office water dispensers' },
      ],
    },
    floor_heating_cleaning: {
      icon: 'heating-coil',
      keywords: { zh: '地暖不热, 地暖, 暖气片, 分水器', en: 'floor heating, underfloor, radiator' },
      symptoms: [
        { zh: '地暖不太热，想清洗管道', en: 'The floor heating is weak; flush the pipes' },
        { zh: '供暖前想把地暖清洗一遍', en: 'Flush the floor heating before winter' },
        { zh: '分水器里放出来的水很浑浊', en: 'The water from the manifold is murky' },
      ],
    },
    other_appliance_cleaning: {
      keywords: {
        zh: '洗碗机, 洗衣机, 烤箱, 微波炉',
        en: 'dishwasher, washer, washing machine, oven',
      },
    },
  },
};
