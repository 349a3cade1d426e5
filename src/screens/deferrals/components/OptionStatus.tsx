import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, FindOfficeButton, Notice} from '../../../components';
import {formatDate} from '../../../i18n/format';
import type {Tone} from '../../../theme/colors';
import {formatOptionStatus} from '../optionText';
import type {DeferralOption} from '../deferralOptions';
import {CancellationWarning} from './CancellationWarning';

const STATUS_TONES: Record<DeferralOption['status'], Tone> = {
  eligible: 'success',
  in_progress: 'accent',
  not_open: 'muted',
  not_required: 'muted',
  no_date_left: 'danger',
  revoked: 'danger',
};

interface OptionStatusProps {
  option: DeferralOption;
  region: string;
}

export function OptionStatus({option, region}: OptionStatusProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {deferral, status} = option;
  return (
    <>
      {deferral && status !== 'revoked' && (
        <Notice
          tone="warning"
          icon="car-off"
          title={t('deferrals.deferredUntil', {
            date: formatDate(deferral.deferredUntil),
          })}
          detail={t('deferrals.deferredHint', {
            date: formatDate(deferral.originalDate),
          })}
        />
      )}
      <Notice tone={STATUS_TONES[status]} title={formatOptionStatus(option, t)}>
        {status === 'in_progress' && (
          <Button
            variant="inline"
            label={t('applications.view')}
            onPress={() =>
              navigation.navigate('ApplicationDetail', {
                applicationId: option.applicationId,
              })
            }
          />
        )}
        {(status === 'no_date_left' || status === 'revoked') && (
          <FindOfficeButton business="licence" region={region} />
        )}
      </Notice>
      {status === 'eligible' && (
        <CancellationWarning dueDate={option.dueDate} />
      )}
    </>
  );
}
