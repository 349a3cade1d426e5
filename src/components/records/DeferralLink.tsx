import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  getDeferralEligibility,
  type Licence,
  type Obligation,
} from '@lutong/contract';
import {useToday} from '../../hooks/useServerTime';
import {SPACE} from '../../theme/metrics';
import {AppText} from '../basic/AppText';
import {Touchable} from '../basic/Touchable';

interface DeferralLinkProps {
  licence: Licence;
  obligation: Obligation;
}

/** Goes under the `ListRow` of a due date, and shows while that date can be deferred. */
export function DeferralLink({
  licence,
  obligation,
}: DeferralLinkProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  if (
    getDeferralEligibility(licence, obligation, today).status !== 'eligible'
  ) {
    return null;
  }
  return (
    <Touchable
      aria-label={`${t('deferrals.shortcut')}: ${t(`deadlines.${obligation}`)}`}
      onPress={() => navigation.navigate('DeferralRequest', {obligation})}
      style={styles.link}>
      <AppText variant="label" color="accent">
        {t('deferrals.shortcut')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Aligns with the row's text, past its icon.
  link: {marginLeft: 48, marginTop: -SPACE.md},
});
