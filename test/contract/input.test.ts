import fc from 'fast-check';
import {
  appendIdCheckCharacter,
  createTextSchema,
  dateTextSchema,
  formatPlateNumber,
  idNumberSchema,
  listMatchingPlateTypes,
  maskIdNumber,
  personNameSchema,
  phoneNumberSchema,
  plateNumberSchema,
  vinSchema,
  vinTailSchema,
} from '@lutong/contract';

fc.configureGlobal({seed: 20270108});

function getFirstError(schema, input) {
  return schema.safeParse(input).error?.issues[0].message;
}

function toFullWidth(character: string) {
  return character < '\x7f'
    ? String.fromCharCode(character.charCodeAt(0) + 0xfee0)
    : character;
}

/** Pairs a clean value with a spelling in mixed case and width, with separators. */
function addTypingNoise(cleanValues: fc.Arbitrary<string>) {
  const separator = fc.constantFrom(
    '',
    '',
    ' ',
    '\u3000',
    '\u2009',
    '\u00a0',
    '-',
    '·',
    '•',
    '。',
    '．',
    '\u200e',
    '\u202c',
  );
  return cleanValues.chain(clean => {
    const parts = [...clean].flatMap(character => [
      separator,
      fc.constantFrom(
        character,
        character.toLowerCase(),
        toFullWidth(character),
      ),
    ]);
    return fc.tuple(...parts, separator).map(typed => [clean, typed.join('')]);
  });
}

const idNumbers = fc
  .stringMatching(/^(11|44|65|83|93)[0-9]{4}19[0-9]{2}0[1-9]1[0-9]{4}$/)
  .map(appendIdCheckCharacter);
const plates = fc.stringMatching(
  /^[京粤新][A-Z]([A-HJ-N0-9]{2}[0-9]{3}|[A-H][0-9]{5}|[0-9]{5}[A-H]|[0-9]{4}[挂学警领])$/,
);

test.each([
  ['a plate', plateNumberSchema, plates],
  ['an ID number', idNumberSchema, idNumbers],
  ['a VIN', vinSchema, fc.stringMatching(/^[A-HJ-NPR-Z0-9]{17}$/)],
  ['a phone number', phoneNumberSchema, fc.stringMatching(/^1[3-9][0-9]{9}$/)],
])('%s reads the same however it is typed', (_name, schema, values) => {
  fc.assert(
    fc.property(addTypingNoise(values), ([clean, typed]) => {
      expect(schema.parse(typed)).toBe(clean);
    }),
  );
});

describe('a plate', () => {
  test.each([
    ['川G7K209', '02', '川G·7K209'],
    ['津O55021', '02', '津O·55021'],
    ['湘CH70415', '52', '湘C·H70415'],
    ['闽D30977B', '51', '闽D·30977B'],
    ['冀J508K挂', '15', '冀J·508K挂'],
    ['皖A7731学', '16', '皖A·7731学'],
    ['辽B2041警', '23', '辽·B2041警'],
    ['粤Z7C18港', '26', '粤Z·7C18港'],
    ['粤Z7C18澳', '27', '粤Z·7C18澳'],
    ['133046使', '03', '133·046使'],
    ['使133046', '03', '使133·046'],
    ['粤1330C领', '04', '粤133·0C领'],
    ['粤A0417领', '04', '粤A·0417领'],
  ])('%s suggests type %s and prints as %s', (plate, type, printed) => {
    expect(listMatchingPlateTypes(plateNumberSchema.parse(plate))[0]).toBe(
      type,
    );
    expect(formatPlateNumber(plate)).toBe(printed);
  });

  test.each([
    [' ', 'required'],
    ['G7K209', 'plate_province'],
    ['川77K209', 'plate_authority'],
    ['川G7K2#9', 'plate_characters'],
    ['川G7K2O9', 'plate_letter_o'],
    ['川G7KI09', 'plate_letter_i'],
    ['川G7K20', 'plate_too_short'],
    ['川G7K20988', 'plate_too_long'],
    ['川GKKK09', 'plate_letter_count'],
    ['川G7K2098', 'plate_new_energy'],
    ['川G7K209学', 'plate_suffix_length'],
    ['粤B7C18澳', 'plate_cross_border'],
    ['13304使', 'plate_embassy'],
    ['川G7***9', 'masked'],
    ['川'.repeat(500), 'too_long'],
  ])('%# is refused with its cause', (input, code) => {
    expect(getFirstError(plateNumberSchema, input)).toBe(code);
  });
});

describe('an ID number', () => {
  test('with any one digit changed is refused', () => {
    fc.assert(
      fc.property(
        idNumbers,
        fc.nat(16),
        fc.integer({min: 1, max: 9}),
        (idNumber, index, shift) => {
          const changed =
            idNumber.slice(0, index) +
            ((Number(idNumber[index]) + shift) % 10) +
            idNumber.slice(index + 1);
          expect(idNumberSchema.safeParse(changed).success).toBe(false);
        },
      ),
    );
  });

  test('of 15 digits becomes the same 18', () => {
    fc.assert(
      fc.property(idNumbers, idNumber => {
        expect(
          idNumberSchema.parse(idNumber.slice(0, 6) + idNumber.slice(8, 17)),
        ).toBe(idNumber);
      }),
    );
  });

  test('satisfies the ISO 7064 congruence', () => {
    fc.assert(
      fc.property(idNumbers, idNumber => {
        const remainder = [...idNumber].reduce(
          (sum, character) =>
            (sum * 2 + (character === 'X' ? 10 : Number(character))) % 11,
          0,
        );
        expect(remainder).toBe(1);
      }),
    );
  });

  test('may end in a multiplication sign typed for X', () => {
    const [idNumber] = fc.sample(
      idNumbers.filter(value => value.endsWith('X')),
      1,
    );
    expect(idNumberSchema.parse(idNumber.replace('X', '×'))).toBe(idNumber);
  });

  test.each([
    ['11019919880412001', 'id_length'],
    ['1101991988041200A1', 'id_characters'],
    [appendIdCheckCharacter('17019919880412001'), 'id_province'],
    [appendIdCheckCharacter('11019919890229001'), 'id_birth_date'],
    [appendIdCheckCharacter('11019922000101001'), 'id_birth_date'],
  ])('%s is refused with %s', (input, code) => {
    expect(getFirstError(idNumberSchema, input)).toBe(code);
  });

  test('is masked without its county or birth date', () => {
    expect(maskIdNumber('11019919880412001X')).toBe('110************01X');
  });
});

describe('a phone number', () => {
  test.each([
    '+86 19986000086',
    '（＋86）19986000086',
    '008619986000086',
    '8619986000086',
    '019986000086',
  ])('%s loses only its prefix', input => {
    expect(phoneNumberSchema.parse(input)).toBe('19986000086');
  });

  test.each([
    ['+1 415 555 0132', 'phone_foreign'],
    ['00852 5550 1234', 'phone_foreign'],
    ['1998600008', 'phone_length'],
    ['11986000086', 'phone_prefix'],
    ['199****0086', 'masked'],
  ])('%s is refused with %s', (input, code) => {
    expect(getFirstError(phoneNumberSchema, input)).toBe(code);
  });
});

describe('a VIN tail', () => {
  test('is taken from a pasted VIN, with its leading zeros', () => {
    expect(vinTailSchema.parse('lzzab41c7k0004518')).toBe('004518');
  });

  test.each([
    ['04518', 'vin_tail_length'],
    ['O04518', 'vin_letters'],
    ['京04518', 'vin_characters'],
  ])('%s is refused with %s', (input, code) => {
    expect(getFirstError(vinTailSchema, input)).toBe(code);
  });
});

describe('a name', () => {
  test.each([
    ['王　芳', '王芳'],
    ['阿依古丽•买买提', '阿依古丽·买买提'],
    ['刘𬎆', '刘𬎆'],
    ['Анна Ким', 'Анна Ким'],
    [" Anne  O'Neill-Ｌｉ ", "Anne O'Neill-Li"],
  ])('%s is stored as %s', (input, expected) => {
    expect(personNameSchema.parse(input)).toBe(expected);
  });

  test.each([
    ['王芳2', 'name_characters'],
    ['<王芳>', 'name_characters'],
    ['王\0芳', 'text_unreadable'],
    ['王\ud800', 'text_unreadable'],
    ['\u200b', 'required'],
  ])('%j is refused with %s', (input, code) => {
    expect(getFirstError(personNameSchema, input)).toBe(code);
  });
});

test('a text limit counts code points', () => {
  expect(createTextSchema(2).parse('𬎆𬎆')).toBe('𬎆𬎆');
  expect(getFirstError(createTextSchema(2), '𬎆𬎆𬎆')).toBe('too_long');
});

describe('a typed date', () => {
  test.each([
    '2027-01-07',
    '2027/1/7',
    '2027.1.07',
    '2027年1月7日',
    '20270107',
    ' ２０２７－１－７ ',
  ])('%s is 7 January', input => {
    expect(dateTextSchema.parse(input)).toBe('2027-01-07');
  });

  test.each(['1/7/2027', '2027-02-29', '2027117', '0000-01-01'])(
    '%s is refused',
    input => {
      expect(getFirstError(dateTextSchema, input)).toBe('date_invalid');
    },
  );
});
