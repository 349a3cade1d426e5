import {z} from 'zod';
import {
  compactIdentifier,
  FEATURES,
  toHalfWidth,
  type Feature,
} from '@lutong/contract';
import {createChoiceCell, createIdentifierCell, rejectCell} from './cells';

/** A landline with its area code, a mobile, a 400 or 800 line, or a hotline such as 12123. */
const DIALABLE_NUMBER =
  /^((0|\+86)\d{9,11}|1[3-9]\d{9}|[48]00\d{7}|(0\d{2,3})?[19]\d{2,5})$/;

export const degreesCell = z
  .string()
  .overwrite(toHalfWidth)
  .regex(/^[+-]?\d{1,3}([.,]\d+)?°?$/, {
    error: 'Write decimal degrees, as in 39.9042',
    abort: true,
  })
  .transform(text => Number.parseFloat(text.replace(',', '.')));

export const officePhoneCell = createIdentifierCell(
  z
    .string()
    .overwrite(text => text.replace(/\s+/g, ' '))
    .refine(
      text =>
        text === '' ||
        DIALABLE_NUMBER.test(compactIdentifier(text).replace(/[()]/g, '')),
      'Write one number with its area code, as in 010-12345678, or leave the cell empty',
    ),
).transform(text => text || null);

const featureCell = createChoiceCell<Feature>({
  vehicles: ['机动车', '机动车业务'],
  licence: ['驾驶证', '驾驶证业务'],
  violations: ['违法处理'],
  exams: ['考试', '考试预约'],
  plate_pick: ['选号', '新车选号'],
  plate_custom: ['自编号牌'],
  replacements: ['补换牌证'],
  deferrals: ['延期', '延期业务'],
});

/** The result is in the order of `FEATURES`, without repeats. */
export const businessTypesCell = z.string().transform((cell, context) => {
  const names = toHalfWidth(cell)
    .split(/[|,;、]/)
    .filter(name => name.trim() !== '');
  const result = z.array(featureCell).min(1).safeParse(names);
  return result.success
    ? FEATURES.filter(feature => result.data.includes(feature))
    : rejectCell(context, `Join any of ${FEATURES.join(', ')} with |`);
});
