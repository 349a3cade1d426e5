import type * as en from '../en';

export const signIn: typeof en.signIn = {
  tagline: '车驾业务掌上办\n到期提醒不错过',
  title: '登录或注册',
  hint: '我们将通过短信向您发送验证码。',
  phone: '手机号码',
  sendCode: '获取验证码',
  otherLanguage: 'English',
  noSignInNeeded: '无需登录',
  codeTitle: '输入验证码',
  codeSentTo: '已发送至 +86 {{phone}}，10 分钟内有效。',
  code: '6 位验证码',
  submit: '登录',
  resend: '重新获取验证码',
  resendIn: '{{seconds}} 秒后可重新获取',
  resent: '验证码已重新发送',
  dormantTitle: '还需验证身份',
  notMyAccount: '这不是我的账号',
  notMyAccountMessage: '该手机号码将与原账号解除关联，您可以用它重新注册。',
  notMyAccountConfirm: '注册新账号',
};

export const register: typeof en.register = {
  title: '注册',
  detailsTitle: '身份信息',
  detailsHint: '请与居民身份证上的信息保持一致。',
  name: '姓名',
  idNumber: '身份证号码',
  confirmedPhone: '已验证的手机号码',
  homeRegion: '常住地区',
  consent: '我同意隐私声明，并同意将我的身份证号码和人脸照片用于实名认证。',
  useAnotherNumber: '更换手机号码',
  photoTitle: '人脸照片',
  photoHint: '审核人员将与您的登记信息进行比对。',
  photoTipsTitle: '拍摄要求',
  photoTips:
    '请在光线均匀处正对镜头，摘下帽子、口罩和墨镜，画面中不要出现他人。',
  photoRequired: '请先添加人脸照片',
  editDetails: '修改身份信息',
  submit: '提交审核',
  submitted: '已提交审核',
};

export const verification: typeof en.verification = {
  pending_verification: '实名认证审核中',
  verified: '已实名认证',
  rejected: '实名认证未通过',
  pendingTitle: '正在核验您的身份',
  checkAgain: '刷新结果',
  rejectedTitle: '未能确认您的身份',
  correct: '修改并重新提交',
};

export const profile: typeof en.profile = {
  personalData: '个人信息',
  phone: '手机号码',
  homeRegionSaved: '常住地区已修改',
  settings: '设置',
  language: '语言',
  languages: {system: '跟随系统', en: 'English', zh: '简体中文'},
  theme: '外观',
  themes: {system: '跟随系统', light: '浅色', dark: '深色'},
  about: '关于',
  version: '版本',
  signOut: '退出登录',
  signOutTitle: '退出登录？',
  signOutMessage: '本机保存的列表和未提交的草稿将被清除，您的账号不受影响。',
};

export const privacy: typeof en.privacy = {
  title: '隐私声明',
  collected: {
    title: '我们保存的信息',
    text: '您的手机号码、姓名、身份证号码、常住地区和人脸照片，您绑定的记录，以及您提交的申请和照片。身份证号码经加密后保存。',
  },
  purpose: {
    title: '用途和查看范围',
    text: '仅用于核实身份和办理交管业务。审核人员只能查看本辖区的事项，每次查看照片都会留下记录。我们不会出售这些信息，也不会用于广告。',
  },
  location: {
    title: '您的位置',
    text: '仅在您允许时用于查找附近的办事网点。位置在发送前会模糊到约 1 公里，我们不会保存。',
  },
  deletion: {
    title: '注销账号',
    text: '您可以在“我的”中注销账号，个人资料、手机号码和人脸照片将被删除。违法记录、业务申请等档案仍由交管部门保存。',
  },
};

export const deletion: typeof en.deletion = {
  title: '注销账号',
  erasedTitle: '将被删除的内容',
  erased:
    '您的个人资料、手机号码、人脸照片、提醒和草稿。已绑定的机动车和驾驶证将全部解绑。',
  keptTitle: '交管部门继续保存的内容',
  kept: '全部业务档案。任何业务都不会因此取消：罚款仍需缴纳，申请、预约和各项期限继续有效。',
  openTitle: '尚未办结的事项',
  nothingOpen: '本账号没有未办结的事项',
  open: {
    unhandled: '未处理的违法记录',
    fines: '未缴纳的罚款',
    applications: '办理中的申请',
    deferrals: '生效中的延期（不得驾驶）',
    exams: '已预约的考试',
    plates: '保留中的号牌',
  },
  submit: '注销我的账号',
  confirmTitle: '确定注销账号？',
  confirmMessage:
    '注销后无法恢复。如需再次使用路通，须重新注册并通过实名认证。',
  confirm: '注销',
  done: '账号已注销',
};
