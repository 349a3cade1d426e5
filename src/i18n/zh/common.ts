import type * as en from '../en';

export const common: typeof en.common = {
  appName: '路通',
  back: '返回',
  goBack: '返回上一页',
  cancel: '取消',
  close: '关闭',
  continue: '下一步',
  choose: '请选择',
  retry: '重试',
  loading: '加载中',
  openSettings: '前往设置',
  findOffice: '查找办事网点',
  allRegions: '全部地区',
  wholeProvince: '{{province}}（不限城市）',
  otherProvince: '选择其他省份',
  step: '第 {{current}} 步，共 {{total}} 步',
  offline: '当前没有网络',
  offlineSince: '当前离线，最后更新于 {{time}}',
  staleSince: '服务繁忙，请重试。最后更新于 {{time}}',
  notLoadedTitle: '尚未加载',
  notLoadedHint: '本机暂无缓存，联网后自动加载。',
  loadFailedHint: '暂时无法加载此页面，您的记录不受影响。',
  notFoundHint: '该记录可能已解绑、转让或删除。',
  moreWhenOnline: '联网后可加载更多。',
  loadMore: '加载更多',
  crashTitle: '出错了',
  crashHint: '您的记录和草稿不受影响。',
  discard: {
    title: '尚未提交，确定离开？',
    message: '已填写的内容将不会保留。',
    confirm: '离开',
    cancel: '继续填写',
  },
};

export const formats: typeof en.formats = {
  date: 'YYYY年M月D日',
  dateTime: 'YYYY年M月D日 HH:mm',
  beijingTime: '{{time}}（北京时间）',
  dueToday: '今天到期',
  daysLeft_one: '剩余 {{count}} 天',
  daysLeft_other: '剩余 {{count}} 天',
  daysOverdue_one: '已逾期 {{count}} 天',
  daysOverdue_other: '已逾期 {{count}} 天',
  points_one: '{{count}} 分',
  points_other: '{{count}} 分',
};

export const tabs: typeof en.tabs = {
  Home: '首页',
  Applications: '我的申请',
  Reminders: '提醒',
  Profile: '我的',
};

export const features: typeof en.features = {
  vehicles: '机动车',
  licence: '驾驶证',
  violations: '违法处理',
  exams: '考试预约',
  plate_pick: '新车选号',
  plate_custom: '自编号牌',
  replacements: '补换牌证',
  deferrals: '延期业务',
};

export const deadlines: typeof en.deadlines = {
  inspection: '机动车检验',
  insurance: '交强险',
  renewal: '期满换证',
  review: '驾驶证审验',
  medical: '提交身体条件证明',
};

export const violationStates: typeof en.violationStates = {
  unhandled: '未处理',
  handled_unpaid: '已处理未缴款',
  paid: '已缴款',
};
