import {createPlatePatternSchema, invoiceNumberSchema} from '@lutong/contract';

function parseToValueOrError(schema, input) {
  const result = schema.safeParse(input);
  return result.data ?? result.error.issues[0].message;
}

test.each([
  ['00123456', '00123456'],
  ['No. ００１２ 3456', '00123456'],
  ['发票号码：2711 2000 0000 0440 0001', '27112000000004400001'],
  ['1110 0272 0011', 'invoice_code'],
  ['123456', 'invoice_length'],
  ['1234567O', 'invoice_length'],
  [' ', 'required'],
])('invoice number "%s" gives %s', (input, expected) => {
  expect(parseToValueOrError(invoiceNumberSchema, input)).toBe(expected);
});

test.each([
  ['8k？*_', '02', '8K???'],
  ['d ＊＊ 888', '52', 'D??888'],
  ['??888', '52', 'plate_too_short'],
  ['A??888', '02', 'plate_too_long'],
  ['京A??888', '02', 'pattern_characters'],
  ['??8O8', '02', 'plate_letter_o'],
  ['', '02', 'required'],
] as const)(
  'pattern "%s" for plate type %s gives %s',
  (input, plateType, expected) => {
    expect(
      parseToValueOrError(createPlatePatternSchema(plateType), input),
    ).toBe(expected);
  },
);
