import type * as en from '../en';

export const home: typeof en.home = {
  greeting: '{{name}}，您好',
  reminders: '提醒，{{count}} 条未读',
  services: '业务办理',
  locations: '办事网点',
  comingUp: '到期事项',
  showAll: '查看全部 {{count}} 项',
  showFewer: '收起',
  firstLinkTitle: '从绑定机动车或驾驶证开始',
  firstLinkHint: '绑定后即可查看各项到期时间，并及时收到提醒。',
  linkVehicle: '绑定机动车',
  linkLicence: '绑定驾驶证',
  facts: {
    noVehicles: '尚未绑定',
    vehicles: '已绑定 {{count}} 辆',
    noLicence: '尚未绑定',
    points: '累积记分 {{count}} 分',
    unhandled: '{{count}} 条未处理',
    unpaid: '{{count}} 条待缴款',
    noViolations: '暂无待办',
    exams: '科目一至科目四',
    platePick: '为新车预选号牌',
    replacements: '遗失或损坏',
    deferrals: '出境或患病',
    locations: '{{region}}的网点',
  },
};
