import type * as Contract from '@jianglin/contract';
import { buildWorkerSummary, createBuilder, SAMPLE_ADDRESS } from './accountRecords';
import { IDS, NOW } from './sampleIds';

export const buildTrade = createBuilder<Contract.Trade>({
  id: IDS.trade,
  groupId: IDS.group,
  key: 'tap_repair',
  name: '水龙头维修',
  nameEn: 'Tap repair',
  pinyin: 'shui long tou wei xiu',
  active: true,
  isCatchAll: false,
});

export const buildTradeGroup = createBuilder<Contract.TradeGroup>({
  id: IDS.group,
  key: 'water_repair',
  name: '水路维修',
  nameEn: 'Water repair',
  pinyin: 'shui lu wei xiu',
  sortOrder: 1,
  trades: [
    buildTrade(),
    buildTrade({
      id: IDS.catchAllTrade,
      key: null,
      name: '其他水路维修',
      nameEn: 'Other water repair',
      pinyin: 'qi ta shui lu wei xiu',
      isCatchAll: true,
    }),
  ],
  inactiveTrades: [
    buildTrade({
      id: IDS.inactiveTrade,
      key: null,
      name: '水泵维修',
      nameEn: 'Pump repair',
      pinyin: 'shui beng wei xiu',
      active: false,
    }),
  ],
});

export const buildCatalogue = createBuilder<Contract.Catalogue>({ groups: [buildTradeGroup()] });

export const ASAP: Contract.TimeWindow = { timePref: 'asap', slotDate: null, slotPart: null };

export const SAMPLE_WORK = {
  tradeId: IDS.trade,
  description: 'The kitchen tap drips all night.',
  photoUrls: [],
  district: SAMPLE_ADDRESS.district,
  isApproximate: false,
  ...ASAP,
};

const OPEN_REQUEST = {
  ...SAMPLE_WORK,
  id: IDS.request,
  budgetCny: null,
  status: 'open' as const,
  expiresAt: '2027-03-04T02:00:00.000Z',
  createdAt: NOW,
};

export const buildRequest = createBuilder<Contract.JobRequest>({
  ...OPEN_REQUEST,
  ...SAMPLE_ADDRESS,
  customerId: IDS.customer,
  responseCount: 0,
  notifiedWorkerCount: 3,
  order: null,
});

export const buildRequestDetail = createBuilder<Contract.RequestDetail>({
  ...buildRequest(),
  isEditable: true,
  responses: [],
});

export const buildJob = createBuilder<Contract.Job>({ ...OPEN_REQUEST, distanceKm: 4 });

export const buildJobDetail = createBuilder<Contract.JobDetail>({
  ...buildJob(),
  responseCount: 0,
  response: null,
  order: null,
});

export const buildResponse = createBuilder<Contract.JobResponse>({
  id: IDS.response,
  requestId: IDS.request,
  workerId: IDS.worker,
  quoteCny: 180,
  note: 'Includes a new cartridge.',
  arrivalMinutes: null,
  warrantyDays: null,
  labourCny: null,
  materialsCny: null,
  callOutCny: null,
  status: 'active',
  createdAt: NOW,
});

export const buildReceivedResponse = createBuilder<Contract.ReceivedResponse>({
  ...buildResponse(),
  worker: buildWorkerSummary(),
  distanceKm: 4,
});
