import type { LocalizedText } from '../language';
import { LIMITS } from '../limits';

interface ErrorDefinition extends LocalizedText {
  status: number;
}

function defineError(status: number, zh: string, en: string): ErrorDefinition {
  return { status, zh, en };
}

const JSON_BODY_KB = LIMITS.jsonBodyBytes / 1024;
const PHOTO_MB = LIMITS.photoBytes / 1024 / 1024;

/** Every error code of the API, with its HTTP status and the text that users see. */
export const ERRORS = {
  invalid_input: defineError(400, '有内容需要修改，请检查后再试', 'Some details need correcting'),
  malformed_request: defineError(400, '请求格式不对，无法读取', 'The request could not be read'),
  body_too_large: defineError(
    413,
    `请求内容不能超过 ${JSON_BODY_KB} KB`,
    `The request body is limited to ${JSON_BODY_KB} KB`,
  ),
  headers_too_large: defineError(
    431,
    '网址和请求头合计不能超过 16 KB',
    'The URL and headers are limited to 16 KB together',
  ),
  idempotency_key_reused: defineError(
    422,
    '这个 Idempotency-Key 已用于另一个请求',
    'This Idempotency-Key was used for a different request',
  ),
  not_found: defineError(404, '没有找到这条内容', 'This could not be found'),
  internal_error: defineError(
    500,
    '服务出了点问题，请稍后再试',
    'Something went wrong. Try again shortly',
  ),
  service_unavailable: defineError(
    503,
    '服务暂时不可用，请稍后再试',
    'The service is unavailable. Try again shortly',
  ),

  unauthenticated: defineError(401, '请重新登录', 'Sign in again'),
  forbidden: defineError(403, '当前账号不能进行这个操作', 'This account cannot do that'),
  code_incorrect: defineError(400, '验证码不对，请重新输入', 'That code is not right'),
  code_expired: defineError(
    400,
    '验证码已失效，请重新获取',
    'That code is no longer valid. Request a new one',
  ),
  code_minute_limit: defineError(
    429,
    '每分钟只能获取 1 次验证码，请稍等',
    'You can request 1 code a minute. Wait a moment',
  ),
  code_hour_limit: defineError(
    429,
    '每小时最多获取 5 次验证码，请稍后再试',
    'You can request 5 codes an hour. Try again later',
  ),
  code_day_limit: defineError(
    429,
    '每天最多获取 10 次验证码，请明天再试',
    'You can request 10 codes a day. Try again tomorrow',
  ),
  code_network_limit: defineError(
    429,
    '当前网络每小时最多获取 300 次验证码，请换个网络',
    'This network has reached 300 codes an hour. Try another network',
  ),
  sms_failed: defineError(
    503,
    '短信没发出去，请再试一次',
    'The text message could not be sent. Try again',
  ),
  active_order_exists: defineError(
    409,
    '还有订单没结束，暂时不能注销账号',
    'You cannot delete your account while an order is active',
  ),
  saved_address_limit: defineError(
    409,
    `最多保存 ${LIMITS.savedAddressCount} 个地址`,
    `You can save at most ${LIMITS.savedAddressCount} addresses`,
  ),

  photo_too_large: defineError(
    413,
    `照片不能超过 ${PHOTO_MB} MB`,
    `A photo is limited to ${PHOTO_MB} MB`,
  ),
  photo_too_many_pixels: defineError(
    413,
    `照片不能超过 ${LIMITS.photoPixels / 10_000} 万像素`,
    `A photo is limited to ${LIMITS.photoPixels / 1_000_000} megapixels`,
  ),
  photo_unreadable: defineError(
    400,
    '照片打不开，请用 JPEG、PNG 或 WebP 格式',
    'The photo could not be read. Use JPEG, PNG or WebP',
  ),
  photo_heic: defineError(
    400,
    '不支持 HEIC 照片，请转成 JPEG 再上传',
    'HEIC photos are not supported. Convert it to JPEG',
  ),
  photo_unavailable: defineError(
    400,
    '这张照片不能用，请重新上传',
    'This photo cannot be used. Upload it again',
  ),
  upload_limit: defineError(
    429,
    `每天最多上传 ${LIMITS.uploadsPerDay} 张照片`,
    `You can upload ${LIMITS.uploadsPerDay} photos a day`,
  ),

  trade_unavailable: defineError(
    400,
    '这个服务项目已下架，请换一个',
    'That trade is no longer offered. Choose another',
  ),
  trade_name_taken: defineError(
    409,
    '这个分类里已有同名项目',
    'This group already has a trade with that name',
  ),
  catch_all_required: defineError(
    409,
    '兜底项目不能下架',
    'A catch-all trade cannot be deactivated',
  ),

  worker_not_verified: defineError(
    403,
    '通过实名审核后才能接单',
    'Only verified workers can take jobs',
  ),
  service_area_limit: defineError(
    429,
    `常驻位置和接单范围每天最多改 ${LIMITS.serviceAreaChangesPerDay} 次`,
    `Base and radius can change ${LIMITS.serviceAreaChangesPerDay} times a day`,
  ),
  certificate_expired: defineError(400, '这本证书已经过期', 'This certificate has expired'),
  certificate_pending: defineError(
    409,
    '同类证书正在审核中',
    'A certificate of this kind is already being checked',
  ),

  open_request_limit: defineError(
    409,
    `最多同时发布 ${LIMITS.openRequestCount} 个需求，请先选定师傅或取消一个`,
    `You have reached the limit of ${LIMITS.openRequestCount} open requests. Choose a worker or cancel one first`,
  ),
  request_not_open: defineError(409, '这个需求已经结束', 'This request is no longer open'),
  request_has_responses: defineError(
    409,
    '已有师傅报过价，不能再修改',
    'A request cannot be edited once it has had a quote',
  ),
  request_still_active: defineError(
    409,
    '这个需求还在进行中，不用重新发布',
    'This request is still active',
  ),
  response_exists: defineError(
    409,
    '您已报过价，要改价请先撤回',
    'You have already quoted. Withdraw it to quote again',
  ),
  response_not_active: defineError(409, '这个报价已经失效', 'This quote is no longer available'),

  invalid_transition: defineError(
    409,
    '订单当前状态不能这样操作',
    'The order does not allow that in its current status',
  ),
  review_not_available: defineError(
    409,
    '订单完成后才能评价',
    'Only a completed order can be reviewed',
  ),
  review_exists: defineError(409, '这个订单已经评价过了', 'This order has already been reviewed'),
  reply_exists: defineError(409, '每条评价只能回复一次', 'A review takes only one reply'),
  change_pending: defineError(
    409,
    '还有一个变更在等对方确认',
    'Another proposal is waiting for an answer',
  ),
  change_not_pending: defineError(409, '这个变更已经处理或失效', 'This proposal is no longer open'),
  change_is_same: defineError(
    400,
    '和现在约定的一样，不用变更',
    'That is the same as what is already agreed',
  ),
  door_code_locked: defineError(
    429,
    `上门码已输错 ${LIMITS.doorCodeAttemptCount} 次，不能再试`,
    `The door code is locked after ${LIMITS.doorCodeAttemptCount} wrong tries`,
  ),
  report_pending: defineError(409, '您的投诉正在处理中', 'Your report is already being handled'),
  chat_limit: defineError(
    429,
    `每分钟最多发 ${LIMITS.chatMessagesPerMinute} 条消息`,
    `You can send ${LIMITS.chatMessagesPerMinute} messages a minute`,
  ),
  chat_closed: defineError(403, '这个对话已关闭', 'This conversation is closed'),
  flag_limit: defineError(
    429,
    `每天最多举报 ${LIMITS.flagsPerDay} 次`,
    `You can flag ${LIMITS.flagsPerDay} items a day`,
  ),

  own_case: defineError(403, '不能处理与自己有关的事项', 'You cannot decide your own case'),
  already_decided: defineError(409, '这件事已经有人处理过了', 'This case has already been decided'),
  submission_changed: defineError(
    409,
    '师傅刚更新了资料，请重新查看',
    'The worker has changed these details. Check them again',
  ),
} satisfies Record<string, ErrorDefinition>;

export type ErrorCode = keyof typeof ERRORS;

/** The body of every 4xx and 5xx response. `fields` maps a field name to its message. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields: Record<string, string>;
}
