import type * as en from '../en';

export const deferrals: typeof en.deferrals = {
  introTitle: '无法按期办理？',
  intro: '驾驶证业务最长可延期三年。延期期间不得驾驶机动车。',
  shortcut: '申请延期',
  noLicence: '请先绑定驾驶证',
  noLicenceHint: '绑定后即可查看哪些业务可以延期。',
  meaning: {
    renewal: '在驾驶证有效期满前换领新证。',
    review: '定期核查驾驶记录，主要适用于大中型客货车驾驶人。',
    medical: '证明身体条件适合驾驶，适用于 70 周岁以上及 C5 驾驶人。',
  },
  due: '{{date}}到期',
  localDeadline: '当地截止时间：{{time}}',
  status: {
    eligible: '最长可延期至 {{date}}',
    not_open: '{{date}}起可申请延期',
    reopens: '{{date}}起可再次申请延期',
    in_progress: '申请办理中',
    not_required: '您的驾驶证无需办理此项',
    no_date_left: '已逾期三年以上，没有可延期的日期',
    revoked: '驾驶证已被吊销，不能延期',
  },
  deferredUntil: '已延期至 {{date}}',
  deferredHint: '原到期日为 {{date}}。办结前不得驾驶机动车。',
  mayBeCancelled: '您的驾驶证可能已被注销',
  mayBeCancelledHint: '此项已逾期一年以上。您仍可申请，由工作人员核查。',
  start: {
    renewal: '申请延期换证',
    review: '申请延期审验',
    medical: '申请延期提交',
  },
  resumeDraft: '继续填写草稿',
  draftNotSent: '草稿尚未提交',
  deleteDraft: '删除草稿',
  deleteDraftTitle: '删除这份草稿？',
  deleteDraftMessage: '已填写的原因、照片和日期将不会保留。',
};

export const absence: typeof en.absence = {
  title: '外出期间的待办事项',
  open: '我要外出至…',
  until: '我要外出至',
  dueCount_one: '届时将有 {{count}} 项到期',
  dueCount_other: '届时将有 {{count}} 项到期',
  nothingDue: '在此之前没有到期事项',
  linkedOnly: '仅包含您已绑定的机动车和驾驶证。',
  notDeferrable: '不能延期',
  advice: {
    inspection: '可委托他人代为送检。逾期未检验的机动车不得上道路行驶。',
    insurance: '请向保险公司续保。交强险到期的机动车不得上道路行驶。',
  },
  tooLong: '一次延期不足以覆盖外出时间',
  tooLongHint: '最长只能延期至 {{date}}，请在期满前 90 日内再次申请。',
};

export const deferralRequest: typeof en.deferralRequest = {
  title: '申请延期',
  steps: {
    type: '哪项业务需要延期？',
    reason: '延期的原因是什么？',
    proof: '上传证明材料',
    date: '选择新的到期日',
    review: '核对并提交',
  },
  previous: '上一步',
  draftSaved: '草稿已保存在本机，提交后才会发出。',
  noDriving: '延期不等于可以驾驶',
  proofSummary: {
    abroad: '证明材料：出境章、签证或居留许可',
    illness: '证明材料：诊断证明或住院记录',
    other: '如服兵役。证明材料：单位出具的证明',
  },
  proof: {
    abroad:
      '请拍摄护照资料页，以及出境章、签证、居留许可或境外学校、单位出具的证明。',
    illness: '请拍摄诊断证明、入院或出院记录，须有您的姓名、日期和医院印章。',
    other:
      '请拍摄写有您的姓名、能说明无法按期办理原因的正式证明，如服兵役证明。',
  },
  optionalNote: '补充说明（选填）',
  requiredNote: '请说明具体原因',
  tipsTitle: '请确保清晰可读',
  tips: '将材料平放在光线充足处，拍全四角。点击照片可放大检查。',
  dateHint: '可选择 {{earliest}}至 {{latest}}的任意一天，请留足办理时间。',
  dateOutOfRange: '请选择 {{earliest}}至 {{latest}}之间的日期',
  dateUnreadable: '请按年-月-日填写 {{earliest}} 至 {{latest}} 之间的有效日期',
  datePlaceholder: '年-月-日',
  newDate: '新的到期日',
  openCalendar: '在日历中选择',
  currentDate: '当前到期日',
  ifApproved: '审核通过后',
  acknowledgement:
    '我已知晓：延期期间不得驾驶机动车，且仍须在新的到期日前办理。',
};

export const calendar: typeof en.calendar = {
  year: '年份',
  chooseMonth: '请选择月份',
  monthFormat: 'YYYY年M月',
  previousMonth: '上个月',
  nextMonth: '下个月',
  shortcuts: {
    threeMonths: '3 个月',
    sixMonths: '6 个月',
    oneYear: '1 年',
    latest: '最长期限',
  },
};
