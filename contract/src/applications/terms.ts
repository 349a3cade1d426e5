import type {ApplicationKind} from './kinds';
import type {Application} from './schemas';
import type {ApplicationState, ClosureCause} from './states';

interface ApplicationTerms {
  kinds: Record<ApplicationKind, string>;
  states: Record<ApplicationState, string>;
  reasons: Record<Application['reason'], string>;
  closureCauses: Record<ClosureCause, string>;
}

const en: ApplicationTerms = {
  kinds: {
    defer_renewal: 'Renewal deferral',
    defer_review: 'Review deferral',
    defer_medical: 'Medical certificate deferral',
    reissue_cert: 'Replacement registration certificate',
    reissue_plate: 'Replacement plates',
    reissue_licence: 'Replacement licence',
    reissue_sticker: 'Replacement inspection sticker',
  },
  states: {
    submitted: 'Submitted',
    under_review: 'Under review',
    approved: 'Approved',
    rejected: 'Rejected',
    completed: 'Completed',
    withdrawn: 'Withdrawn',
  },
  reasons: {
    abroad: 'Abroad',
    illness: 'Illness',
    other: 'Other',
    lost: 'Lost',
    damaged: 'Damaged',
  },
  closureCauses: {
    obligation_met:
      'The registry shows that this was renewed or is no longer due, so there is nothing to defer.',
    licence_revoked: 'The registry shows that the licence was revoked.',
    vehicle_sold: 'The registry shows that the vehicle has a new owner.',
    vehicle_scrapped: 'The registry shows that the vehicle was scrapped.',
    date_not_allowed:
      'The requested date has passed, or no longer fits the due date in the registry.',
  },
};

const zh: ApplicationTerms = {
  kinds: {
    defer_renewal: '延期换证',
    defer_review: '延期审验',
    defer_medical: '延期提交身体条件证明',
    reissue_cert: '补换领行驶证',
    reissue_plate: '补换领号牌',
    reissue_licence: '补换领驾驶证',
    reissue_sticker: '补领检验合格标志',
  },
  states: {
    submitted: '已提交',
    under_review: '审核中',
    approved: '已通过',
    rejected: '未通过',
    completed: '已办结',
    withdrawn: '已撤回',
  },
  reasons: {
    abroad: '出国（境）',
    illness: '患病',
    other: '其他',
    lost: '丢失',
    damaged: '损毁',
  },
  closureCauses: {
    obligation_met: '登记信息显示该事项已办理或无需办理，不再需要延期。',
    licence_revoked: '登记信息显示驾驶证已被吊销。',
    vehicle_sold: '登记信息显示机动车已转让。',
    vehicle_scrapped: '登记信息显示机动车已报废。',
    date_not_allowed: '申请的日期已过，或已不符合登记的到期日。',
  },
};

/** Shared by the app and the desk, so that applicant and reviewer read the same words. */
export const APPLICATION_TERMS = {en, zh};
