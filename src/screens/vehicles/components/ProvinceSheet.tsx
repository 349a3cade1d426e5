import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PROVINCES} from '@lutong/contract';
import {ChoiceChip, Row, Sheet} from '../../../components';

interface ProvinceSheetProps {
  platePrefix: string;
  onSelect(platePrefix: string): void;
  onClose(): void;
}

export function ProvinceSheet({
  platePrefix,
  onSelect,
  onClose,
}: ProvinceSheetProps): ReactNode {
  const {t, i18n} = useTranslation();
  const title = t('vehicles.province');
  return (
    <Sheet title={title} onClose={onClose}>
      <Row role="radiogroup" aria-label={title} gap="sm" isWrapping>
        {PROVINCES.map(province => (
          <ChoiceChip
            key={province.code}
            label={
              i18n.language === 'zh'
                ? province.platePrefix
                : `${province.platePrefix} ${province.nameEn}`
            }
            isSelected={province.platePrefix === platePrefix}
            onPress={() => {
              onClose();
              onSelect(province.platePrefix);
            }}
          />
        ))}
      </Row>
    </Sheet>
  );
}
