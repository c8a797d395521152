import type { GroupContent } from '../types';

export const HOME_CLEANING: GroupContent = {
  icon: 'broom',
  hazard: null,
  keywords: { zh: '保洁, 家政, 清洁', en: 'clean, housekeeping' },
  symptoms: [
    { zh: '刚装修完，需要开荒保洁', en: 'I need a deep clean after renovation' },
    { zh: '退租前需要全屋彻底打扫', en: 'I need an end-of-tenancy clean' },
    { zh: '沙发和窗帘需要上门清洗', en: 'The sofa and curtains need cleaning' },
  ],
  trades: {
    daily_cleaning: {
      icon: 'broom',
      keywords: {
        zh: '保洁, 打扫, 搞卫生, 钟点工, 阿姨, 大扫除, 开荒, 擦玻璃',
        en: 'cleaner, maid, deep clean, house clean, tidy',
      },
      symptoms: [
        { zh: '两室一厅需要日常打扫', en: 'A two-bedroom flat needs a regular clean' },
        { zh: '厨房和卫生间需要深度清洁', en: 'Deep-clean the kitchen and bathroom' },
        { zh: '全屋窗户玻璃需要里外擦洗', en: 'Clean all the windows, inside and out' },
      ],
    },
    formaldehyde_removal: {
      icon: 'air-filter',
      keywords: { zh: '甲醛, 除味, 空气治理, 空气检测', en: 'formaldehyde, fumes, air quality' },
      symptoms: [
        { zh: '新房刚装修完，需要除甲醛', en: 'Treat a newly renovated flat for fumes' },
        { zh: '新家具气味很重，想做治理', en: 'New furniture gives off a strong smell' },
        { zh: '入住前想检测甲醛是否超标', en: 'Test for formaldehyde before we move in' },
      ],
    },
    floor_waxing: {
      icon: 'shimmer',
      keywords: { zh: '打蜡, 地板, 抛光, 地板保养', en: 'wax, polish' },
      symptoms: [
        { zh: '木地板没光泽了，想打蜡保养', en: 'The wooden floor is dull and needs waxing' },
        { zh: '地板有些划痕，需要抛光打蜡', en: 'Polish out scratches and wax the floor' },
        { zh: '办公室地面需要清洗打蜡', en: 'Clean and wax an office floor' },
      ],
    },
  },
};
