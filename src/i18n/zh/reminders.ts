import type * as en from '../en';

export const reminderMessages: typeof en.reminderMessages = {
  inspection_due: '{{plateNumber}} 的检验有效期至 {{dueDate}}，请及时检验。',
  insurance_due: '{{plateNumber}} 的交强险将于 {{dueDate}}到期，请及时续保。',
  licence_expiry: '您的驾驶证最迟应于 {{dueDate}}换证。',
  review_due: '您的驾驶证最迟应于 {{dueDate}}审验。',
  medical_due: '您最迟应于 {{dueDate}}提交身体条件证明。',
  new_violation: '{{plateNumber}} 有一条新的违法记录。',
  points_high: '您的驾驶证已累积记分 {{pointsUsed}} 分，记满 12 分将被扣留。',
  application_under_review: '您的{{applicationKind}}申请已受理，正在审核。',
  application_approved: '您的{{applicationKind}}申请已通过审核。',
  application_rejected: '您的{{applicationKind}}申请未通过，请查看原因。',
  application_completed:
    '您的{{applicationKind}}申请已办结，请查看结果和注意事项。',
  application_withdrawn: '您已撤回{{applicationKind}}申请。',
  identity_verified: '您已通过实名认证，现在可以绑定机动车和驾驶证。',
  identity_rejected: '您的实名认证未通过，请修改后重新提交。',
  recovery_requested:
    '有其他账号正在使用您的身份证号码申请认证，通过后本账号将被注销。如非本人操作，请立即联系办事网点。',
  vehicle_transferred: '{{plateNumber}} 的所有人已变更，该车已自动解绑。',
  plate_hold_ended:
    '因登记信息变更，您预选的号牌 {{plateNumber}} 已提前失效，请在新车选号中查看原因。',
};

export const reminders: typeof en.reminders = {
  unread: '未读',
  emptyTitle: '暂无提醒',
  emptyHint: '到期提醒、新的违法记录和申请进度都会显示在这里。',
};
