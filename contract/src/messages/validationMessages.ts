import type { LocalizedText } from '../language';
import type { Range } from '../limits';

export const VALIDATION_MESSAGES = {
  required: { zh: '这一项还没填', en: 'This is required' },
  invalid: { zh: '格式不对，请检查后重填', en: 'This is not in a valid format' },
  unsupportedCharacter: {
    zh: '含有无法保存的字符，请删掉后再试',
    en: 'Remove the character that cannot be saved',
  },
  mobileNumber: {
    zh: '请输入 11 位中国大陆手机号',
    en: 'Enter an 11-digit mainland China mobile number',
  },
  amountDigits: { zh: '请用数字填写金额，如 180', en: 'Enter the amount in digits, such as 180' },
  amountWhole: { zh: '金额请填整数，不带角分', en: 'Enter whole yuan, with no decimals' },
  breakdownTotal: {
    zh: '人工、材料和上门费加起来要等于报价',
    en: 'Labour, materials and call-out must add up to the quote',
  },
  date: { zh: '请选择有效的日期', en: 'Choose a valid date' },
  trade: { zh: '请选择服务项目', en: 'Choose a trade' },
  district: { zh: '请选择所在区县', en: 'Choose a district' },
  coordinates: { zh: '请选择中国大陆境内的位置', en: 'Choose a location in mainland China' },
  coordinatePair: { zh: '经度和纬度要一起提供', en: 'Send latitude and longitude together' },
  slotDate: { zh: '请选择上门日期', en: 'Choose a date' },
  slotPart: { zh: '请选择上门时段', en: 'Choose a time slot' },
  slotEnded: { zh: '这个时段已经过了，请重新选择', en: 'That time slot has ended. Choose another' },
  rating: { zh: '请打 1 到 5 星', en: 'Choose 1 to 5 stars' },
  photo: { zh: '请先上传照片', en: 'Upload a photo first' },
  idConsent: {
    zh: '需要您同意我们用证件照做实名核验',
    en: 'Agree to the use of your ID photo for verification',
  },
  reason: { zh: '请填写原因', en: 'Give a reason' },
  changeSubject: {
    zh: '请填写新价格或新时间，二选一',
    en: 'Give either a new price or a new time',
  },
  emptyMessage: { zh: '不能发送空消息', en: 'Write a message or add a photo' },
  quietHours: { zh: '开始和结束时间不能相同', en: 'Start and end must differ' },
  lookupQuery: {
    zh: '请输入 8 位订单号或手机号',
    en: 'Enter an 8-digit order number or a mobile number',
  },
} satisfies Record<string, LocalizedText>;

export function describeTooShort(min: number): LocalizedText {
  return { zh: `请至少写 ${min} 个字`, en: `Write at least ${min} characters` };
}

export function describeTooLong(max: number): LocalizedText {
  return { zh: `最多写 ${max} 个字`, en: `Write at most ${max} characters` };
}

export function describeTooMany(max: number): LocalizedText {
  return { zh: `最多只能选 ${max} 个`, en: `Choose at most ${max}` };
}

export function describeIntegerRange({ min, max }: Range): LocalizedText {
  return {
    zh: `请填 ${min} 到 ${max} 之间的整数`,
    en: `Enter a whole number from ${min} to ${max}`,
  };
}

export function describeAmountRange({ min, max }: Range): LocalizedText {
  return {
    zh: `金额要在 ${min} 到 ${max} 元之间`,
    en: `Enter an amount from ${min} to ${max} yuan`,
  };
}

export function describeDigitCount(digitCount: number): LocalizedText {
  return { zh: `请输入 ${digitCount} 位数字`, en: `Enter ${digitCount} digits` };
}

export function describeAllowedValues(values: readonly unknown[]): LocalizedText {
  return { zh: `只能是：${values.join('、')}`, en: `Must be one of: ${values.join(', ')}` };
}
