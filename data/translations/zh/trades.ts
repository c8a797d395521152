export const trades = {
  search: '搜索服务',
  searchPlaceholder: '漏水、跳闸、开锁…',
  noMatch: '没有找到这项服务。选一个最接近的类别，写明需求即可。',
  serviceCount_one: '{{count}} 项服务',
  serviceCount_other: '{{count}} 项服务',
  selectedCount: '已选 {{selectedCount}} 项',
  doneWithCount: '完成（{{selectedCount}}/{{maxCount}}）',
  priceGuide: {
    range: '同城常见价 {{low}}–{{high}}',
    singlePrice: '同城常见价 {{low}}',
    basis: '根据 {{orderCount}} 笔已完成的订单统计',
  },
};
