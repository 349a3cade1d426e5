import type {ReactNode} from 'react';
import type {IsoDate} from '@lutong/contract';
import {ChoiceChip, Row} from '../../../../components';

export interface DateShortcutsProps {
  shortcuts: {label: string; date: IsoDate}[];
  value?: IsoDate;
  onSelect(date: IsoDate): void;
}

export function DateShortcuts({
  shortcuts,
  value,
  onSelect,
}: DateShortcutsProps): ReactNode {
  return (
    <Row gap="sm" isWrapping>
      {shortcuts.map(({label, date}) => (
        <ChoiceChip
          key={date}
          label={label}
          isSelected={date === value}
          onPress={() => onSelect(date)}
        />
      ))}
    </Row>
  );
}
