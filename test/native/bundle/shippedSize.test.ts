import {formatShippedSize} from '../../../scripts/bundle/shippedSize';

test.each([
  [5_200_000, '= 8.20 MB (within the budget'],
  [5_300_000, '= 8.30 MB (OVER the budget'],
])(
  'totals %d bytes of bytecode with assets and fonts',
  (bytecodeBytes, expectedText) => {
    const size = {bytecodeBytes, assetBytes: 1_000_000, fontBytes: 2_000_000};
    expect(formatShippedSize(size)).toContain(expectedText);
  },
);
