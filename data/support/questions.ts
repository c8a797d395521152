import { LIMITS, type LocalizedText, type OrderParty } from '@jianglin/contract';
import { AUTO_COMPLETION_HOURS } from '@/data/autoCompletion';

export interface SupportQuestion {
  /** Absent when the question concerns both roles. */
  audience?: OrderParty;
  question: LocalizedText;
  answer: LocalizedText;
  /** Words that people search by and that the texts do not contain. */
  keywords: string;
}

export const SUPPORT_QUESTIONS: SupportQuestion[] = [
  {
    audience: 'customer',
    question: { zh: '一直没有师傅报价怎么办？', en: 'What if nobody quotes?' },
    answer: {
      zh: `还没有报价时，可以修改需求，补上照片或放宽预算。着急的话请打客服热线。${LIMITS.requestLifetimeHours} 小时内没有选定师傅，需求会过期，可以重新发布。`,
      en: `Until the first quote you can edit the request, to add photos or raise the budget. If it is urgent, call the hotline. A request expires after ${LIMITS.requestLifetimeHours} hours, and you can republish it.`,
    },
    keywords: '没人接单 等待 waiting expired',
  },
  {
    audience: 'customer',
    question: { zh: '师傅上门后要加价怎么办？', en: 'What if the worker asks for more money?' },
    answer: {
      zh: '您选定的报价就是订单价格。师傅要改价，必须在订单里写明原因，您同意后才生效，不回复不算同意。遇到强行加价，请在订单里投诉。',
      en: 'The quote that you chose is the price. It changes only if the worker proposes a new one in the order, with a reason, and you accept. If you are pressed to pay more, report it from the order.',
    },
    keywords: '涨价 乱收费 太贵 overcharge expensive',
  },
  {
    audience: 'customer',
    question: { zh: '怎么确认上门的是师傅本人？', en: 'How do I know who is at the door?' },
    answer: {
      zh: `订单里有 ${LIMITS.doorCodeLength} 位上门码。见面后告诉师傅，请师傅在自己的手机上输入。只有接单师傅的账号能核验，通过后您的订单会显示出来。`,
      en: `Your order has a ${LIMITS.doorCodeLength}-digit door code. Tell it to the worker in person. Only the account of the worker you chose can confirm it, and your order then shows the check.`,
    },
    keywords: '安全 身份 换人 safety identity',
  },
  {
    audience: 'customer',
    question: { zh: '师傅没来怎么办？', en: "What if the worker doesn't come?" },
    answer: {
      zh: '先在订单里发消息或打电话。联系不上，可以在开工前取消订单并重新发布，之前报过价的其他师傅会先收到通知。',
      en: 'Message or call them from the order. If you get no answer, cancel the order and republish the request. The other workers who quoted before are told first.',
    },
    keywords: '爽约 迟到 不来 no-show late',
  },
  {
    audience: 'customer',
    question: { zh: '活儿没做好怎么办？', en: "What if the work isn't right?" },
    answer: {
      zh: `师傅标记完工后先别确认，在 ${AUTO_COMPLETION_HOURS} 小时内提出异议，平台会查看记录后处理；过时订单自动完成。完成后发现问题，可以在聊天里找师傅保修，或在订单里投诉。`,
      en: `Raise a dispute instead of confirming, within ${AUTO_COMPLETION_HOURS} hours of the work being marked completed, and our staff will look into it. After that the order completes automatically, but you can still ask about the warranty in the chat, or report the order.`,
    },
    keywords: '不满意 返工 售后 质量 争议 验收 complaint quality',
  },
  {
    audience: 'worker',
    question: { zh: '为什么看不到活儿？', en: "Why can't I see any jobs?" },
    answer: {
      zh: `通过实名审核后，才能看到符合您工种、又在接单范围内的需求。可以在“接单资料”里多选工种（最多 ${LIMITS.workerTradeCount.max} 个）或扩大范围（最远 ${LIMITS.radiusKm.max} 公里），也请看看是不是暂停了接单。`,
      en: `Once verified, you see requests in your trades and within your radius. In your worker profile you can hold up to ${LIMITS.workerTradeCount.max} trades and a radius of ${LIMITS.radiusKm.max} km. Also check that you have not paused new jobs.`,
    },
    keywords: '没单 没活 接不到 empty feed',
  },
  {
    audience: 'worker',
    question: { zh: '审核没通过怎么办？', en: 'What if my verification is rejected?' },
    answer: {
      zh: '“找活儿”页面会写明原因，改好后重新提交就行。通过后再改真实姓名或证件照片，需要重新审核；改工种、位置、范围和简介不用。',
      en: 'Job Feed shows the reason. Correct your details and submit again. Later, a new real name or ID photo is checked again; new trades, base, radius or bio are not.',
    },
    keywords: '认证 身份证 驳回 verified',
  },
  {
    audience: 'worker',
    question: { zh: '报价后还能改价吗？', en: 'Can I change my price?' },
    answer: {
      zh: '客户选定前，撤回报价再重新报。选定后，在订单里发起改价并写明原因，客户同意才生效。请在标记完工前谈好，完工时没答复的改价会失效。',
      en: 'Before you are chosen, withdraw your quote and quote again. Afterwards, propose a new price in the order, with a reason. It counts only if the customer accepts before you mark the work completed.',
    },
    keywords: '加价 报错 材料费 materials',
  },
  {
    audience: 'worker',
    question: { zh: '客户一直不验收怎么办？', en: "What if the customer doesn't confirm?" },
    answer: {
      zh: `您标记完工 ${AUTO_COMPLETION_HOURS} 小时后，客户没有提出异议，订单就自动完成。完工时拍几张照片，有争议时可以作为依据。`,
      en: `Without a dispute, the order completes automatically ${AUTO_COMPLETION_HOURS} hours after you mark the work completed. Add photos when you do, as your record of the job.`,
    },
    keywords: '不确认 confirmation',
  },
  {
    question: { zh: '费用怎么结算？', en: 'How is the job paid for?' },
    answer: {
      zh: '客户按订单价格直接付给师傅，方式由双方商量。匠邻只记录价格，不收款，也不办理退款。',
      en: "The customer pays the order's price directly to the worker, in any way that they agree. Jianglin only records the price: it takes no payments and makes no refunds.",
    },
    keywords: '付款 付钱 收钱 支付宝 微信 现金 收费 佣金 cash fee WeChat Alipay',
  },
  {
    question: { zh: '怎么取消订单？', en: 'How do I cancel an order?' },
    answer: {
      zh: '开工前，双方都可以在订单里说明原因后取消。开工后不能自己取消，请在订单里投诉，由平台处理。',
      en: 'Either party can cancel from the order, with a reason, until the work starts. After that, report the order and our staff will decide.',
    },
    keywords: '退单 不做了 cancellation',
  },
  {
    question: { zh: '对方能看到我的手机号和地址吗？', en: 'Who sees my number and address?' },
    answer: {
      zh: '电话经平台转接，匠邻不会把手机号告诉对方。客户的门牌地址只给选定的师傅看，订单结束后不再提供；其他师傅只能看到区县和大致距离。',
      en: "Calls go through our relay, so neither party is given the other's number. The chosen worker sees the street address until the order closes. Other workers see only the district and a rough distance.",
    },
    keywords: '隐私 号码 privacy phone',
  },
  {
    question: { zh: '评价能修改或删除吗？', en: 'Can a review be changed or deleted?' },
    answer: {
      zh: '不能。每个完成的订单只能评价一次，师傅可以回复一次。遇到辱骂等违规内容可以举报，平台核实后会屏蔽文字。',
      en: 'No. A completed order takes one review, and the worker can reply once. Flag abusive text, and our staff can mask it.',
    },
    keywords: '差评 评分 rating stars',
  },
  {
    question: { zh: '怎么注销账号？', en: 'How do I delete my account?' },
    answer: {
      zh: '订单都结束后，在“我的”里点“注销账号”。手机号、姓名、地址和照片会被清除；订单和评价保留，署名改为“已注销用户”。注销前可以先导出自己的数据。',
      en: 'Once all your orders have ended, choose Delete account in Profile. Your number, names, addresses and photos are erased. Orders and reviews stay, under “Former user”. You can export your data first.',
    },
    keywords: '删除账号 销户 close remove',
  },
];
