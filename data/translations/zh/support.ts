export const support = {
  title: '帮助中心',
  hotline: { title: '客服热线', hint: '咨询订单时，请先准备好订单号。' },
  emergency: '起火、燃气泄漏或有人受伤，请先到安全的地方拨打 119 或 120。',
  search: '搜索问题',
  questions: '常见问题',
  noMatch: { title: '没找到相关问题', message: '换个说法试试，或者直接打客服热线。' },
  about: {
    title: '关于匠邻',
    tagline: '好师傅，就在您身边',
    version: '版本 {{version}}',
    company: '运营方',
    icpFiling: 'ICP 备案号',
  },
  legal: { terms: '用户协议', privacy: '隐私政策', updatedOn: '更新日期：{{date}}' },
};
