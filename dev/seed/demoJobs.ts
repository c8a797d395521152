import type { OrderStatus } from '@jianglin/contract';

export type DemoWorkerName = 'plumber' | 'handyman' | 'electrician';

export interface DemoJob {
  customer: 'customer' | 'neighbour';
  tradeKey: string;
  description: string;
  /** The first quote is the one chosen when the job has an `orderStatus`. */
  quotes: Partial<Record<DemoWorkerName, number>>;
  orderStatus?: OrderStatus;
  review?: { rating: number; comment: string };
  followUp?: 'cancelRequest' | 'flagRequest' | 'proposePrice' | 'reportOrder';
}

/** Published four days ago, so the one with no order has expired. */
export const PAST_JOBS: DemoJob[] = [
  {
    customer: 'customer',
    tradeKey: 'shower_repair',
    description: '花洒出水很小，软管接口还在渗水。',
    quotes: {},
  },
  {
    customer: 'customer',
    tradeKey: 'tap_repair',
    description: '卫生间面盆龙头松了，底座一直渗水。',
    quotes: { plumber: 120, handyman: 150 },
    orderStatus: 'completed',
    review: { rating: 5, comment: '半小时就到了，说好多少就是多少，走之前还把地擦干了。' },
  },
  {
    customer: 'neighbour',
    tradeKey: 'pipe_repair',
    description: '阳台洗衣机进水管接头处漏水。',
    quotes: { plumber: 160 },
    orderStatus: 'completed',
    review: { rating: 4, comment: '手艺不错，比约的时间晚了一点。' },
  },
  {
    customer: 'customer',
    tradeKey: 'switch_repair',
    description: '客厅有个插座没电，面板有点发黄。',
    quotes: { electrician: 80 },
    orderStatus: 'completed',
  },
  {
    customer: 'customer',
    tradeKey: 'floor_drain_unblocking',
    description: '淋浴房地漏下水很慢，还有异味。',
    quotes: { plumber: 100, handyman: 110 },
    orderStatus: 'cancelled',
  },
];

export const CURRENT_JOBS: DemoJob[] = [
  {
    customer: 'customer',
    tradeKey: 'basin_repair',
    description: '洗手盆下水管老化，柜子里总有积水。',
    quotes: { plumber: 140 },
    orderStatus: 'disputed',
  },
  {
    customer: 'customer',
    tradeKey: 'toilet_repair',
    description: '马桶水箱一直流水，按钮弹不回来。',
    quotes: { plumber: 130 },
    orderStatus: 'awaiting_confirmation',
  },
  {
    customer: 'customer',
    tradeKey: 'pipe_repair',
    description: '厨房水槽下面的水管爆了，总阀已关。',
    quotes: { plumber: 260 },
    orderStatus: 'in_progress',
    followUp: 'proposePrice',
  },
  {
    customer: 'customer',
    tradeKey: 'toilet_unblocking',
    description: '马桶堵了，用皮搋子试过没有用。',
    quotes: { plumber: 150, handyman: 180 },
    orderStatus: 'assigned',
  },
  {
    customer: 'neighbour',
    tradeKey: 'switch_repair',
    description: '卧室灯的开关接触不良，时亮时不亮。',
    quotes: { handyman: 70 },
    orderStatus: 'in_progress',
    followUp: 'reportOrder',
  },
  {
    customer: 'customer',
    tradeKey: 'daily_cleaning',
    description: '两室一厅日常保洁，大约八十平米。',
    quotes: {},
    followUp: 'cancelRequest',
  },
  {
    customer: 'neighbour',
    tradeKey: 'pipe_repair',
    description: '卫生间墙里有流水声，楼下说天花板湿了。',
    quotes: {},
  },
  {
    customer: 'neighbour',
    tradeKey: 'toilet_repair',
    description: '马桶配件低价批发，有需要的师傅联系我。',
    quotes: {},
    followUp: 'flagRequest',
  },
  {
    customer: 'customer',
    tradeKey: 'tap_repair',
    description: '厨房水龙头关不紧，一直在滴水，想换个阀芯。',
    quotes: { handyman: 90, electrician: 120 },
  },
];
