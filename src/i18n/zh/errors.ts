import type * as en from '../en';

export const inputErrors: typeof en.inputErrors = {
  required: '此项为必填项',
  invalid: '填写的内容无效',
  too_long: '内容过长，请删减',
  text_unreadable: '请删除隐藏或无法识别的字符',
  masked: '请填写完整内容，不要包含 * 号',
  date_invalid: '请按年-月-日填写有效日期，如 2027-03-15',
  region_unknown: '请选择中国内地的省份或城市',

  phone_foreign: '仅支持中国内地（+86）手机号码',
  phone_length: '手机号码应为 11 位数字',
  phone_prefix: '手机号码应以 13 至 19 开头',
  code_length: '验证码为 6 位数字',
  name_characters: '请按身份证填写姓名，不要包含数字或符号',
  consent_required: '请先同意隐私声明',

  id_length: '身份证号码应为 18 位，末位可以是 X',
  id_characters: '身份证号码只能包含数字，末位可以是 X',
  id_province: '身份证号码前两位不是有效的省份代码',
  id_birth_date: '身份证号码中的出生日期无效',
  id_checksum: '身份证号码有误，请对照身份证核对',

  plate_province: '请以省份简称开头，如“京”',
  plate_authority: '省份简称后应为字母，如“京A”',
  plate_characters: '请只填写号牌上的字母和数字',
  plate_letter_i: '序号中不使用字母 I，是否为数字 1？',
  plate_letter_o: '序号中不使用字母 O，是否为数字 0？',
  plate_too_short: '位数不足：首个字母后应有 5 位，新能源号牌为 6 位',
  plate_too_long: '位数过多：首个字母后应有 5 位，新能源号牌为 6 位',
  plate_letter_count: '后 5 位中最多有 2 个字母',
  plate_new_energy: '只有新能源号牌的序号为 6 位，且以字母开头或结尾',
  plate_suffix_length: '首个字母与末尾汉字之间应为 4 位',
  plate_cross_border: '以“港”或“澳”结尾的号牌应以“粤Z”开头',
  plate_embassy: '使馆号牌由 6 位数字和“使”组成，不含省份简称',
  plate_type_unknown: '请选择号牌种类',
  plate_type_mismatch: '号牌种类与号牌号码不符',

  vin_length: '车辆识别代号应为 17 位',
  vin_tail_length: '请填写车辆识别代号的后 6 位',
  vin_characters: '车辆识别代号只能包含字母和数字',
  vin_letters: '车辆识别代号不含 I、O、Q，是否为数字 1 或 0？',

  file_number_length: '档案编号应为 12 位数字',
  licence_class_unknown: '请填写准驾车型，如 C1、A2 或 C1D',
};

export const refusals: typeof en.refusals = {
  malformed_request: '无法识别该请求',
  session_expired: '登录已失效，请重新登录。',
  registration_required: '请先完成注册',
  not_verified: '请先通过实名认证',
  region_disabled: '您所在的地区暂未开通',
  not_found: '无法查看该记录',
  idempotency_conflict: '此表单已按其他内容提交过，请先查看结果再重新提交。',
  request_too_large: '提交的内容过大',
  validation_failed: '请检查填写的内容',
  rate_limited: '尝试次数过多，请稍后再试。',
  internal_error: '系统出错，请重试。',
  service_busy: '服务繁忙，请重试',

  code_incorrect: '验证码不正确，请核对短信后重试。',
  code_expired: '验证码已失效，请重新获取。',
  code_attempts_exceeded: '错误次数过多，请重新获取验证码。',
  code_resend_too_soon: '验证码已发送，请一分钟后再获取。',
  code_daily_limit: '该号码今日获取验证码已达上限，请明天再试。',
  id_number_required: '该账号长时间未使用，请输入身份证号码。',
  id_number_incorrect: '身份证号码与该账号不符',
  phone_not_confirmed: '请使用接收验证码的手机号码',
  already_verified: '您已通过实名认证，无法在此修改身份信息',

  photo_too_large: '照片超过 5 MB，请重新拍摄。',
  photo_too_many_pixels: '照片超过 6400 万像素，请使用较小的照片。',
  photo_invalid: '照片不是完整的 JPEG 文件，请重新拍摄。',
  upload_limit: '今日上传照片已达上限，请明天再试。',

  vehicle_not_owned: '该机动车未登记在您名下',
  vin_tail_incorrect: '车辆识别代号后 6 位不正确',
  vehicle_limit: '您已绑定 5 辆机动车',
  licence_not_owned: '该驾驶证未登记在您名下',
  file_number_incorrect: '档案编号与您的驾驶证不符',
  registry_check_limit: '今日核验失败次数过多',
};

export const refusalHints: typeof en.refusalHints = {
  offline: '请联网后再办理。离线时不会提交，也不会在联网后自动提交。',
  service_busy: '已填写的内容已保留。',
  not_verified: '您可以先浏览。实名认证通过后即可绑定和办理业务。',
  region_disabled: '当地尚未开通此项网上业务，您可以前往当地办事网点办理。',
  vehicle_not_owned:
    '请核对号牌号码和号牌种类。近期过户的信息可能尚未更新，请过几天再试，或到办事网点咨询。',
  vin_tail_incorrect: '请对照行驶证上“车辆识别代号”一栏填写。',
  vehicle_limit: '请先解绑一辆，之后仍可重新绑定。',
  licence_not_owned:
    '只能绑定本人的驾驶证。新领的驾驶证可能尚未更新，请过几天再试，或到办事网点咨询。',
  file_number_incorrect: '请对照驾驶证副页右上角的 12 位数字填写。',
  registry_check_limit: '北京时间零点后可再次尝试。如需急办，请前往办事网点。',
};
