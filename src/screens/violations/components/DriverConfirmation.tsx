import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Licence} from '@lutong/contract';
import {
  AppText,
  CheckboxRow,
  ListGroup,
  ListRow,
  Section,
} from '../../../components';
import {useCurrentUser} from '../../../hooks/useStore';

interface DriverConfirmationProps {
  licence: Licence;
  isConfirmed: boolean;
  onChange(isConfirmed: boolean): void;
}

export function DriverConfirmation({
  licence,
  isConfirmed,
  onChange,
}: DriverConfirmationProps): ReactNode {
  const {t} = useTranslation();
  const user = useCurrentUser();
  return (
    <Section title={t('violations.driver')}>
      <ListGroup>
        <ListRow
          icon="card-account-details-outline"
          label={user?.name ?? ''}
          detail={licence.number}
          value={licence.class}
        />
      </ListGroup>
      <CheckboxRow
        label={t('violations.driverStatement')}
        isChecked={isConfirmed}
        onChange={onChange}
      />
      <AppText variant="caption" color="muted">
        {t('violations.otherDriverHint')}
      </AppText>
    </Section>
  );
}
