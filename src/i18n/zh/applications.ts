import {APPLICATION_TERMS} from '@lutong/contract';
import type * as en from '../en';

export const {
  kinds: applicationKinds,
  states: applicationStates,
  reasons: applicationReasons,
  closureCauses,
} = APPLICATION_TERMS.zh;

export const applications: typeof en.applications = {
  detailTitle: '申请详情',
  filter: '筛选',
  filters: {all: '全部', open: '办理中', closed: '已结束'},
  empty: {
    all: '暂无申请',
    open: '没有办理中的申请',
    closed: '没有已结束的申请',
  },
  emptyHint: '您的延期和补换牌证申请及其办理进度都会显示在这里。',
  startDeferral: '申请延期',
  startReplacement: '申请补换牌证',
  until: '申请延至 {{date}}',
  reference: '业务流水号',
  copyReference: '复制流水号',
  referenceCopied: '流水号已复制',
  view: '查看申请',
  viewExisting: '查看已提交的申请',
  submit: '提交申请',
  dates: {
    requested: {from: '到期日', to: '申请延期至'},
    granted: {from: '原到期日', to: '已延期至'},
  },
  history: '办理进度',
  details: '申请信息',
  reason: '申请原因',
  region: '办理地',
  proof: '证明材料',
  pendingDeferral: '延期尚未生效',
  pendingDeferralHint: '审核通过前，到期日仍为 {{date}}。',
  waiting: '等待审核结果',
  beingIssued: '牌证正在制作',
  beingIssuedHint: '核发后您会收到提醒。',
  issued: '牌证已核发',
  issuedHint: {
    delivery: '已寄往下方地址。',
    pickup: '请携带身份证到下方网点领取。',
  },
  rejectReason: '未通过的原因',
  earlierRejection: '上次申请未通过的原因',
  resubmit: '修改后重新提交',
  replaceDraft: {
    title: '您已有一份草稿',
    message: '以这份申请重新填写，将覆盖原有草稿。',
    confirm: '重新填写',
  },
  withdraw: '撤回申请',
  withdrawTitle: '撤回这份申请？',
  withdrawMessage: '撤回后将不再审核，您的登记信息不会改变，以后可以重新申请。',
  keep: '暂不撤回',
  withdrawn: '申请已撤回',
  tooLateToWithdraw: '申请状态已变更，无法撤回。',
  withdrawnTitle: '您已撤回这份申请',
  withdrawnHint: '您的登记信息没有因此改变。',
};

export const receipt: typeof en.receipt = {
  title: '申请已提交',
  next: '接下来',
  review: '工作人员审核',
  reviewHint: '受理前，您可以撤回申请。',
  decision: '在本应用查看结果',
  decisionHint: '每次进度变化都会显示在“提醒”中，请再次打开应用查看。',
  approval: '审核通过后',
  deferralHint: '到期日变更为 {{date}}。办结所延期的业务前，不得驾驶机动车。',
  deliveryHint: '新牌证将寄往您填写的地址。',
  pickupHint: '请到您选择的网点领取新牌证。',
};

export const attachments: typeof en.attachments = {
  name: '照片 {{number}}',
  count: '已添加 {{added}} 张，最多 {{max}} 张',
  addAnother: '继续添加照片',
  uploaded: '已上传',
  notUploaded: '尚未上传',
  missing: '{{name}} 已不在本机，请重新拍摄。',
  retry: '上传{{name}}',
  retake: '重拍{{name}}',
  remove: '删除{{name}}',
};

export const replacement: typeof en.replacement = {
  title: '补换牌证',
  nothingLinked: '请先绑定机动车或驾驶证',
  nothingLinkedHint: '只能为已绑定的机动车或驾驶证申请补换牌证。',
  item: '需要补换什么？',
  items: {
    reissue_cert: '行驶证',
    reissue_plate: '号牌',
    reissue_licence: '驾驶证',
    reissue_sticker: '检验合格标志',
  },
  noTarget: {
    vehicle: '需要已绑定且未报废的机动车',
    licence: '需要已绑定且未被吊销的驾驶证',
  },
  vehicle: '机动车',
  method: '领取方式',
  methods: {delivery: '邮寄', pickup: '网点自取'},
  address: '邮寄地址',
  addressPlaceholder: '收件人、联系电话和详细地址',
  office: '自取网点',
  chooseItemFirst: '完成上方的选择后即可查看网点。',
  noOffice: '该地区暂无可领取牌证的网点，请选择邮寄。',
  requiredPhoto: '照片',
  optionalPhoto: '照片（选填）',
  photoHint: {
    reissue_cert: '如损毁的行驶证仍在，请拍摄上传。',
    reissue_plate: '请拍摄机动车，能看清损毁的号牌或号牌缺失的位置。',
    reissue_licence: '本人近期白底免冠正面照片。',
    reissue_sticker: '如损毁的检验合格标志仍在，请拍摄上传。',
  },
  incomplete: '信息尚不完整，请检查标红的项目。',
};
