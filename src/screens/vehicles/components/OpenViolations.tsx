import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {VehicleDetail} from '@lutong/contract';
import {
  AppText,
  Button,
  Card,
  Column,
  ListGroup,
  ListRow,
  Row,
  Section,
  ViolationCard,
} from '../../../components';
import {formatYuan} from '../../../i18n/format';

const MAX_SHOWN_COUNT = 5;

function Total({
  label,
  value,
}: {
  label: string;
  value: string | number;
}): ReactNode {
  return (
    <Column gap="xs" accessible>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="sheetTitle">{value}</AppText>
    </Column>
  );
}

export function OpenViolations({vehicle}: {vehicle: VehicleDetail}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {count, fine, points} = vehicle.openViolationTotals;

  return (
    <Section title={t('vehicles.openViolations')}>
      {count === 0 ? (
        <ListGroup>
          <ListRow
            icon="check"
            tone="success"
            label={t('vehicles.noOpenViolations')}
          />
        </ListGroup>
      ) : (
        <Card>
          <Row isSpread>
            <Total label={t('vehicles.violationCount')} value={count} />
            <Total label={t('vehicles.totalFines')} value={formatYuan(fine)} />
            <Total label={t('vehicles.totalPoints')} value={points} />
          </Row>
        </Card>
      )}
      {vehicle.openViolations.slice(0, MAX_SHOWN_COUNT).map(violation => (
        <ViolationCard key={violation.id} violation={violation} />
      ))}
      {count > MAX_SHOWN_COUNT && (
        <Button
          variant="link"
          label={t('vehicles.allViolations')}
          onPress={() => navigation.navigate('Violations')}
        />
      )}
    </Section>
  );
}
