import type * as en from '../en';

export const violations: typeof en.violations = {
  title: '违法处理',
  filter: '筛选',
  filters: {unhandled: '未处理', handled: '已处理'},
  empty: {
    noVehicles: {
      title: '尚未绑定机动车',
      hint: '绑定机动车后，即可查看和处理违法记录。',
    },
    unhandled: {
      title: '没有未处理的违法记录',
      hint: '已绑定的机动车如有新的违法记录，我们会提醒您。',
    },
    handled: {
      title: '没有已处理的违法记录',
      hint: '处理后的记录将显示在这里，未缴款的排在前面。',
    },
  },
  openVehicles: '前往我的机动车',

  detailTitle: '违法详情',
  fine: '罚款金额',
  noFine: '不罚款',
  points: '违法记分',
  time: '违法时间',
  place: '违法地点',
  code: '违法代码',
  handledWarning: '已处理无需缴款',
  evidence: '违法图片',
  evidencePhoto: '违法图片 {{number}}',
  noEvidence: '暂无图片',
  noEvidenceHint: '您可以到办事网点申请查看。',

  handle: '处理',
  handleTitle: '确认处理',
  licenceHint: '违法行为须记录在驾驶人的驾驶证上，不记分的也是如此。',
  alreadyHandledHint: '请返回查看是否还需缴纳罚款。',
  driver: '驾驶人',
  driverStatement: '当时由本人驾驶，本人接受处罚',
  otherDriverHint: '处理后不可撤销。如非本人驾驶或有异议，请到办事网点办理。',
  pointsBefore: '当前记分',
  pointsAdded: '本次记分',
  pointsAfter: '处理后记分',
  confirm: '确认并处理',
  withholding: {
    title: '您的驾驶证将被扣留',
    message: '处理后将记满 12 分。参加满分学习并通过考试前，不得驾驶机动车。',
    confirm: '接受记分',
  },
};

export const payment: typeof en.payment = {
  title: '缴纳罚款',
  pay: '缴款 {{amount}}',
  check: '重新查询',
  reference: '缴款流水号',
  failedTitle: '上次缴款未成功',
  failedHint: '罚款尚未缴纳，您可以重新缴款。',
  loadFailedTitle: '无法打开缴款页面',
  loadFailedHint: '请返回查看缴款结果。如未缴款，可重新发起。',
};
