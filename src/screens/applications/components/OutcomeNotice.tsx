import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  isDeferral,
  type Application,
  type DeferralApplication,
  type ReplacementApplication,
} from '@lutong/contract';
import {AppText, Button, Notice} from '../../../components';
import {
  formatDate,
  formatLocalDeadline,
  formatRejectReason,
} from '../../../i18n/format';

function DeferralOutcome({
  application,
}: {
  application: DeferralApplication;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (application.state !== 'completed') {
    return (
      <Notice
        tone="warning"
        title={t('applications.pendingDeferral')}
        detail={t('applications.pendingDeferralHint', {
          date: formatDate(application.dueDate),
        })}
      />
    );
  }
  const localDeadline = formatLocalDeadline(application.requestedDate);
  return (
    <Notice
      tone="warning"
      icon="car-off"
      title={t('deferralRequest.noDriving')}
      detail={t('licence.reason.deferred')}>
      {localDeadline ? (
        <AppText variant="caption">{localDeadline}</AppText>
      ) : null}
      <Button
        variant="inline"
        label={t('licence.title')}
        onPress={() => navigation.navigate('Licence')}
      />
    </Notice>
  );
}

function ReplacementOutcome({
  application,
}: {
  application: ReplacementApplication;
}): ReactNode {
  const {t} = useTranslation();
  const method = application.pickupOffice ? 'pickup' : 'delivery';
  switch (application.state) {
    case 'approved':
      return (
        <Notice
          tone="success"
          title={t('applications.beingIssued')}
          detail={t('applications.beingIssuedHint')}
        />
      );
    case 'completed':
      return (
        <Notice
          tone="success"
          title={t('applications.issued')}
          detail={t(`applications.issuedHint.${method}`)}
        />
      );
    default:
      return (
        <Notice
          tone="accent"
          title={t('applications.waiting')}
          detail={t('receipt.decisionHint')}
        />
      );
  }
}

/** Says what the application's state means for the user. */
export function OutcomeNotice({
  application,
}: {
  application: Application;
}): ReactNode {
  const {t} = useTranslation();
  if (application.state === 'rejected') {
    return (
      <Notice
        tone="danger"
        title={t('applications.rejectReason')}
        detail={formatRejectReason(application)}
      />
    );
  }
  if (application.state === 'withdrawn') {
    return (
      <Notice
        tone="muted"
        title={t('applications.withdrawnTitle')}
        detail={t('applications.withdrawnHint')}
      />
    );
  }
  return isDeferral(application) ? (
    <DeferralOutcome application={application} />
  ) : (
    <ReplacementOutcome application={application} />
  );
}
