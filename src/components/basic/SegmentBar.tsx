import type {ReactNode} from 'react';
import type {ColorRole} from '../../theme/colors';
import {useColors} from '../../theme/themes';
import {Column, Row} from './Layout';

interface SegmentBarProps {
  filledCount: number;
  segmentCount: number;
  color: ColorRole;
  height: number;
}

/** Decorative: text beside it states the count. */
export function SegmentBar({
  filledCount,
  segmentCount,
  color,
  height,
}: SegmentBarProps): ReactNode {
  const colors = useColors();
  return (
    <Row gap="xs" aria-hidden>
      {Array.from({length: segmentCount}, (_item, index) => (
        <Column
          key={index}
          isFlexible
          style={{
            height,
            borderRadius: height / 3,
            backgroundColor: colors[index < filledCount ? color : 'border'],
          }}
        />
      ))}
    </Row>
  );
}
