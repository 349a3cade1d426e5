export const en = {
  queueTitle: 'Identity checks',
  queueHint: 'Longest wait first. More appear as these are decided.',
  caseTitle: 'Identity check',
  claim: 'The claim',
  name: 'Name',
  idNumber: 'ID number',
  phone: 'Phone',
  registryName: 'Name in the registry',
  registryNames: {
    match: 'Matches',
    mismatch: 'Does not match',
    absent: 'No record for this ID number',
  },
  claimantPhoto: 'Photo sent with this claim',
  holderPhoto: 'Photo of the verified account',
  instruction: 'Compare the face with the population system before you decide.',
  recovery:
    'Account recovery: a verified account already holds this ID number. Approving closes that account.',
};

export const zh: typeof en = {
  queueTitle: '实名认证',
  queueHint: '按等待时间排序，办结后将显示后续事项。',
  caseTitle: '实名认证审核',
  claim: '申报信息',
  name: '姓名',
  idNumber: '身份证号码',
  phone: '手机号码',
  registryName: '登记库姓名',
  registryNames: {
    match: '一致',
    mismatch: '不一致',
    absent: '该身份证号码无登记记录',
  },
  claimantPhoto: '本次提交的照片',
  holderPhoto: '已认证账号的照片',
  instruction: '请先在人口信息系统中比对人像，再作出结论。',
  recovery:
    '账号找回：该身份证号码已有通过认证的账号，审核通过后原账号将被注销。',
};
