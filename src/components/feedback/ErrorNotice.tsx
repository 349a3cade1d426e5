import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {RefusalCode} from '@lutong/contract';
import type {ApiError} from '../../api/apiError';
import type {Gate} from '../../hooks/useActionBlocker';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useCurrentUser} from '../../hooks/useStore';
import {formatApiError, formatRefusalHint} from '../../i18n/format';
import type {Tone} from '../../theme/colors';
import {FindOfficeButton} from './FindOfficeButton';
import {Notice} from './Notice';

const CODES_THAT_NEED_AN_OFFICE: string[] = [
  'region_disabled',
  'vehicle_not_owned',
  'licence_not_owned',
  'registry_check_limit',
  'deferral_no_date_left',
  'licence_revoked',
  'driver_licence_invalid',
  'points_limit',
  'payment_mismatched',
  'invoice_not_owned',
  'plates_exhausted',
] satisfies RefusalCode[];

interface ErrorNoticeProps {
  error: ApiError;
  /** Names the business and region, for a refusal that sends the user to an office. */
  gate?: Gate;
  tone?: Tone;
}

/** A refusal in the user's language, with its next step. */
export function ErrorNotice({
  error,
  gate,
  tone = 'danger',
}: ErrorNoticeProps): ReactNode {
  const user = useCurrentUser();
  const title = formatApiError(error);
  useAnnouncement(title);

  return (
    <View role="alert">
      <Notice tone={tone} title={title} detail={formatRefusalHint(error.code)}>
        {CODES_THAT_NEED_AN_OFFICE.includes(error.code) && (
          <FindOfficeButton
            business={gate?.feature}
            region={error.details?.region ?? gate?.region ?? user?.homeRegion}
            dueDate={gate?.dueDate}
          />
        )}
      </Notice>
    </View>
  );
}
