export interface Province {
  code: string;
  platePrefix: string;
  nameZh: string;
  nameEn: string;
}

const PROVINCE_ROWS = [
  ['11', '京', '北京市', 'Beijing'],
  ['12', '津', '天津市', 'Tianjin'],
  ['13', '冀', '河北省', 'Hebei'],
  ['14', '晋', '山西省', 'Shanxi'],
  ['15', '蒙', '内蒙古自治区', 'Inner Mongolia'],
  ['21', '辽', '辽宁省', 'Liaoning'],
  ['22', '吉', '吉林省', 'Jilin'],
  ['23', '黑', '黑龙江省', 'Heilongjiang'],
  ['31', '沪', '上海市', 'Shanghai'],
  ['32', '苏', '江苏省', 'Jiangsu'],
  ['33', '浙', '浙江省', 'Zhejiang'],
  ['34', '皖', '安徽省', 'Anhui'],
  ['35', '闽', '福建省', 'Fujian'],
  ['36', '赣', '江西省', 'Jiangxi'],
  ['37', '鲁', '山东省', 'Shandong'],
  ['41', '豫', '河南省', 'Henan'],
  ['42', '鄂', '湖北省', 'Hubei'],
  ['43', '湘', '湖南省', 'Hunan'],
  ['44', '粤', '广东省', 'Guangdong'],
  ['45', '桂', '广西壮族自治区', 'Guangxi'],
  ['46', '琼', '海南省', 'Hainan'],
  ['50', '渝', '重庆市', 'Chongqing'],
  ['51', '川', '四川省', 'Sichuan'],
  ['52', '贵', '贵州省', 'Guizhou'],
  ['53', '云', '云南省', 'Yunnan'],
  ['54', '藏', '西藏自治区', 'Xizang'],
  ['61', '陕', '陕西省', 'Shaanxi'],
  ['62', '甘', '甘肃省', 'Gansu'],
  ['63', '青', '青海省', 'Qinghai'],
  ['64', '宁', '宁夏回族自治区', 'Ningxia'],
  ['65', '新', '新疆维吾尔自治区', 'Xinjiang'],
] as const;

export const PROVINCES: Province[] = PROVINCE_ROWS.map(
  ([digits, platePrefix, nameZh, nameEn]) => ({
    code: getProvinceCode(digits),
    platePrefix,
    nameZh,
    nameEn,
  }),
);

const PROVINCES_BY_CODE = new Map(PROVINCES.map(row => [row.code, row]));

export function getProvinceCode(region: string): string {
  return `${region.slice(0, 2)}0000`;
}

export function findProvince(region: string): Province | undefined {
  return PROVINCES_BY_CODE.get(getProvinceCode(region));
}
