export const auth = {
  otherLanguage: 'English',
  terms: '《用户协议》',
  privacy: '《隐私政策》',
  introduction: {
    skip: '跳过',
    next: '下一步',
    start: '开始使用',
    position: '第 {{position}} 页，共 {{slideCount}} 页',
    post: {
      title: '家里有活儿\n一步发布',
      message: '漏水、跳闸、开锁、装修，说清问题，附近的师傅马上收到。',
    },
    quotes: {
      title: '先看报价\n再选师傅',
      message: '师傅都经过实名审核。价格、评价、距离摆在一起，比好了再定。',
    },
    doorstep: {
      title: '从上门到完工\n心里有数',
      message: '进度随时看，改价要您同意，完工由您验收。',
    },
  },
  consent: {
    title: '用户协议与隐私政策',
    message:
      '我们用手机号为您登录，用您填写的地址和照片匹配师傅。位置和相机权限只在您用到时才申请。同意之前，我们不收集任何信息。',
    agree: '同意并继续',
    decline: '暂不同意',
  },
  signIn: {
    title: '手机号登录',
    message: '未注册的手机号验证后自动创建账号。',
    phone: '手机号',
    phonePlaceholder: '11 位手机号',
    sendCode: '获取验证码',
    expired: '登录已失效，请重新登录。',
  },
  code: {
    title: '输入验证码',
    message: '{{digitCount}} 位验证码已发送至 {{phone}}',
    label: '验证码',
    submit: '登录',
    resend: '重新获取验证码',
    resendCountdown: '{{seconds}} 秒后可重新获取',
    resent: '新的验证码已发送',
  },
  role: {
    title: '您想用匠邻做什么？',
    message: '以后可以在“我的”里添加另一个身份。',
    signOut: '换个手机号登录',
    customer: {
      title: '我要找师傅',
      message: '发布需求，比较报价，选一位师傅上门。',
      tags: ['维修', '装修', '保洁'],
    },
    worker: {
      title: '我是师傅，要接活儿',
      message: '实名认证后，给附近的活儿报价。',
      tags: ['就近接单', '自己定价'],
    },
  },
};
