import type {PlateType} from '@lutong/contract';

export interface PlateColors {
  text: string;
  /** Gradient stops as [offset, colour], top to bottom unless `isHorizontal`. */
  stops: [number, string][];
  isHorizontal?: boolean;
}

function createSolidPlate(text: string, background: string): PlateColors {
  return {
    text,
    stops: [
      [0, background],
      [1, background],
    ],
  };
}

const BLUE = createSolidPlate('#FFFFFF', '#1646B5');
const YELLOW = createSolidPlate('#111111', '#FACC15');
const BLACK = createSolidPlate('#FFFFFF', '#111111');
const WHITE = createSolidPlate('#111111', '#FFFFFF');

export const POLICE_MARK_COLOR = '#C81E1E';

export const PLATE_COLORS: Record<PlateType, PlateColors> = {
  '01': YELLOW,
  '02': BLUE,
  '03': BLACK,
  '04': BLACK,
  '06': BLACK,
  '07': YELLOW,
  '08': BLUE,
  '13': YELLOW,
  '15': YELLOW,
  '16': YELLOW,
  '17': YELLOW,
  '23': WHITE,
  '24': WHITE,
  '26': BLACK,
  '27': BLACK,
  '51': {
    text: '#111111',
    stops: [
      [0.3, '#FACC15'],
      [0.301, '#4ADE80'],
    ],
    isHorizontal: true,
  },
  '52': {
    text: '#111111',
    stops: [
      [0, '#F4FFF7'],
      [0.8, '#4ADE80'],
    ],
  },
};
