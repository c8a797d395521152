import type { GroupContent } from '../types';

export const DRAIN_UNBLOCKING: GroupContent = {
  icon: 'pipe',
  hazard: null,
  keywords: {
    zh: '堵, 堵了, 堵塞, 疏通, 通, 不通, 不下水, 下水慢, 返水',
    en: 'block, blockage, clog, unblock, unclog, drain',
  },
  symptoms: [
    { zh: '厨房水槽堵了，水下不去', en: 'The kitchen sink is blocked' },
    { zh: '洗手盆下水很慢，还有异味', en: 'The basin drains slowly and smells' },
    { zh: '下水道往上返水，比较着急', en: "The drain is backing up; it's urgent" },
  ],
  trades: {
    floor_drain_unblocking: {
      icon: 'dots-circle',
      keywords: {
        zh: '地漏, 下水道, 堵了, 积水, 返味, 反味',
        en: 'floor drain, shower drain, block, clog',
      },
      symptoms: [
        { zh: '卫生间地漏堵了，地面积水', en: 'The bathroom floor drain is blocked' },
        { zh: '洗澡时地漏下水特别慢', en: 'Water drains very slowly in the shower' },
        { zh: '洗衣机一排水地漏就返水', en: 'The drain overflows when the washer runs' },
      ],
    },
    toilet_unblocking: {
      icon: 'toilet',
      keywords: { zh: '马桶, 堵了, 厕所, 蹲便, 坐便器, 冲不下', en: 'block, toilet, clog, loo' },
      symptoms: [
        { zh: '马桶堵了，水冲不下去', en: "The toilet is blocked and won't flush" },
        { zh: '有东西掉进马桶，需要取出', en: 'Something fell into the toilet' },
        { zh: '马桶下水很慢，经常堵塞', en: 'The toilet drains slowly and often blocks' },
      ],
    },
    main_pipe_unblocking: {
      icon: 'pipe',
      keywords: {
        zh: '下水道, 主管道, 堵了, 下水管, 污水, 化粪池',
        en: 'sewer, sewage, block, clog, pipe',
      },
      symptoms: [
        { zh: '主管道堵了，污水往屋里返', en: 'Sewage is backing up into my home' },
        { zh: '家里几个下水口同时堵了', en: 'Several drains are blocked at once' },
        { zh: '楼上一用水，我家就返水', en: 'My drains overflow when upstairs runs water' },
      ],
    },
    high_pressure_cleaning: {
      icon: 'sprinkler-variant',
      keywords: { zh: '高压, 管道清洗, 隔油池, 清淤', en: 'jetting, pressure wash, grease trap' },
      symptoms: [
        { zh: '厨房管道油垢太厚，反复堵塞', en: 'Grease keeps blocking the kitchen pipe' },
        { zh: '饭店排污管需要高压清洗', en: "A restaurant's waste pipe needs jetting" },
        { zh: '室外排水管有淤泥，需要清理', en: 'The outside drain is full of silt' },
      ],
    },
    other_drain_unblocking: {
      keywords: { zh: '水槽, 菜盆, 水池, 洗手盆, 洗手池, 浴缸', en: 'sink, basin, bath, bathtub' },
    },
  },
};
