import type * as en from '../en';

export {PLATE_TYPE_NAMES_ZH as plateTypes} from '@lutong/contract';

export const vehicles: typeof en.vehicles = {
  title: '我的机动车',
  count: '已绑定 {{count}} 辆，最多 {{max}} 辆',
  swipeHint: '左滑可解绑',
  emptyTitle: '尚未绑定机动车',
  emptyHint: '绑定本人名下的机动车，即可查看到期时间和违法记录。',
  add: '添加机动车',
  registeredToYou: '您名下的机动车',
  usePlate: '选择 {{plate}}，{{type}}',
  province: '省份',
  plateNumber: '号牌号码',
  plateType: '号牌种类',
  vinTail: '车辆识别代号后 6 位',
  vinGuide: '请查看机动车行驶证上的“车辆识别代号”一栏。',
  link: '绑定机动车',
  linked: '已绑定 {{plate}}',
  unlink: '解绑',
  unlinkPlate: '解绑 {{plate}}',
  unlinkTitle: '解绑 {{plate}}？',
  unlinkMessage:
    '该车的违法记录、罚款和办理中的申请不会因此取消，各项期限仍然有效，但您将不再收到相关提醒。',
  unlinked: '已解绑 {{plate}}',
  detailTitle: '机动车详情',
  deadline: '{{kind}} {{date}}到期',
  dueDates: '到期时间',
  region: '登记地',
  vinEnding: '识别代号后 6 位',
  openViolations: '未办结的违法记录',
  noOpenViolations: '没有未办结的违法记录',
  violationCount: '未办结',
  totalFines: '罚款合计',
  totalPoints: '待记分',
  allViolations: '查看全部违法记录',
  status: {
    normal: '正常',
    inspection_overdue: '逾期未检验',
    seized: '查封',
    scrapped: '已报废',
  },
  statusTitle: {
    normal: '登记状态正常',
    inspection_overdue: '已超过检验有效期',
    seized: '该机动车已被依法查封',
    scrapped: '该机动车已登记为报废',
  },
  statusHint: {
    normal: '请按时检验并续保。',
    inspection_overdue:
      '检验合格前不得上道路行驶。请先处理完违法记录，再办理检验。',
    seized: '解除查封前不能办理转让登记。可到办事网点查询查封机关。',
    scrapped:
      '不得上道路行驶，也无需再检验或投保。如记录有误，请到办事网点核实。',
  },
  uninsuredTitle: '交强险已到期',
  uninsuredHint: '请先向保险公司续保，再上道路行驶。',
};
