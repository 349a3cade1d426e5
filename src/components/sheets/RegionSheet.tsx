import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isWithinRegion, PROVINCES} from '@lutong/contract';
import {useRegions} from '../../hooks/useRegions';
import {Button} from '../basic/Button';
import {Row} from '../basic/Layout';
import {ChoiceChip} from '../form/ChoiceChip';
import {Sheet, type SheetProps} from './Sheet';

interface RegionSheetProps extends Omit<SheetProps, 'children'> {
  value: string | undefined;
  onSelect(region: string): void;
  /** Adds the choice of no particular region, for a filter. */
  onSelectAll?(): void;
}

/** Picks a province, then the province itself or one of its imported cities. */
export function RegionSheet({
  title,
  value = '',
  onSelect,
  onSelectAll,
  onClose,
}: RegionSheetProps): ReactNode {
  const {t} = useTranslation();
  const {cities, formatRegion} = useRegions();
  const [province, setProvince] = useState<string>();
  const listCityCodes = (parent: string): string[] =>
    cities.map(city => city.code).filter(code => isWithinRegion(code, parent));
  const codes = province
    ? [province, ...listCityCodes(province)]
    : PROVINCES.map(({code}) => code);

  function chooseRegion(code: string): void {
    if (!province && listCityCodes(code).length > 0) {
      setProvince(code);
    } else {
      onClose();
      onSelect(code);
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Row role="radiogroup" aria-label={title} gap="sm" isWrapping>
        {onSelectAll && !province && (
          <ChoiceChip
            label={t('common.allRegions')}
            isSelected={value === ''}
            onPress={() => {
              onClose();
              onSelectAll();
            }}
          />
        )}
        {codes.map(code => (
          <ChoiceChip
            key={code}
            label={
              code === province
                ? t('common.wholeProvince', {province: formatRegion(code)})
                : formatRegion(code)
            }
            isSelected={province ? code === value : isWithinRegion(value, code)}
            onPress={() => chooseRegion(code)}
          />
        ))}
      </Row>
      {province && (
        <Button
          variant="link"
          label={t('common.otherProvince')}
          onPress={() => setProvince(undefined)}
        />
      )}
    </Sheet>
  );
}
