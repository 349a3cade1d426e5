import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  getDeferralEligibility,
  getDeferralKind,
  type Licence,
  type Obligation,
} from '@lutong/contract';
import {useToday} from '../../hooks/useServerTime';
import {useSavedHome} from '../../hooks/useStore';
import {SPACE} from '../../theme/metrics';
import {AppText} from '../basic/AppText';
import {Touchable} from '../basic/Touchable';

interface DeferralLinkProps {
  licence: Licence;
  obligation: Obligation;
}

/** Goes under the `ListRow` of a due date, and leads to its open request or to a new one. */
export function DeferralLink({
  licence,
  obligation,
}: DeferralLinkProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const openRequest = useSavedHome()?.openBusiness.deferrals.find(
    ({kind}) => kind === getDeferralKind(obligation),
  );
  const {status} = getDeferralEligibility(licence, obligation, today);
  if (!openRequest && status !== 'eligible') {
    return null;
  }

  const label = openRequest
    ? t('deferrals.status.in_progress')
    : t('deferrals.shortcut');
  return (
    <Touchable
      aria-label={`${label}: ${t(`deadlines.${obligation}`)}`}
      onPress={() =>
        openRequest
          ? navigation.navigate('ApplicationDetail', {
              applicationId: openRequest.id,
            })
          : navigation.navigate('DeferralRequest', {obligation})
      }
      style={styles.link}>
      <AppText variant="label" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Aligns with the row's text, past its icon.
  link: {marginLeft: 48, marginTop: -SPACE.md},
});
