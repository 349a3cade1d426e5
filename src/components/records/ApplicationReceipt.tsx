import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isDeferral, type Application} from '@lutong/contract';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {formatDate} from '../../i18n/format';
import {AppText} from '../basic/AppText';
import {Button} from '../basic/Button';
import {IconDisc} from '../basic/Icon';
import {Column, Section} from '../basic/Layout';
import {ListGroup, ListRow} from '../basic/ListGroup';
import {Notice} from '../feedback/Notice';
import {Screen} from '../screen/Screen';
import {ApplicationReference} from './ApplicationReference';

/** A whole screen, shown in place of the form that was sent. */
export function ApplicationReceipt({
  application,
}: {
  application: Application;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(t('receipt.title'));

  return (
    <Screen
      footer={
        <Button
          label={t('applications.view')}
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('ApplicationDetail', {
                applicationId: application.id,
              }),
            )
          }
        />
      }>
      <Column gap="sm" style={styles.heading}>
        <IconDisc name="check" tone="success" size={64} />
        <AppText variant="headline" role="heading" isCentered>
          {t('receipt.title')}
        </AppText>
        <AppText color="muted" isCentered>
          {t(`applicationKinds.${application.kind}`)}
        </AppText>
      </Column>
      <Column>
        <ApplicationReference reference={application.reference} />
        {isDeferral(application) && (
          <Notice
            tone="warning"
            title={t('applications.pendingDeferral')}
            detail={t('applications.pendingDeferralHint', {
              date: formatDate(application.dueDate),
            })}
          />
        )}
      </Column>
      <Section title={t('receipt.next')}>
        <ListGroup>
          <ListRow
            icon="file-search-outline"
            label={t('receipt.review')}
            detail={t('receipt.reviewHint')}
          />
          <ListRow
            icon="bell-outline"
            label={t('receipt.decision')}
            detail={t('receipt.decisionHint')}
          />
          <ListRow
            icon="check-decagram-outline"
            label={t('receipt.approval')}
            detail={
              isDeferral(application)
                ? t('receipt.deferralHint', {
                    date: formatDate(application.requestedDate),
                  })
                : t(
                    application.pickupOffice
                      ? 'receipt.pickupHint'
                      : 'receipt.deliveryHint',
                  )
            }
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({heading: {alignItems: 'center'}});
