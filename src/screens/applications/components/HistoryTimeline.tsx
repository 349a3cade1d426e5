import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {Application} from '@lutong/contract';
import {AppText, Card, IconDisc, Row, Section} from '../../../components';
import {formatOfficialTime} from '../../../i18n/format';
import {SPACE} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';
import {STATE_STYLES} from '../stateStyles';

export function HistoryTimeline({
  history,
}: Pick<Application, 'history'>): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <Section title={t('applications.history')}>
      <Card style={styles.card}>
        {history.map(({state, at}, index) => {
          const hasNext = index < history.length - 1;
          return (
            <Row key={state} style={styles.entry} accessible>
              <View style={styles.track}>
                <IconDisc
                  name={STATE_STYLES[state].icon}
                  tone={STATE_STYLES[state].tone}
                  size={32}
                />
                {hasNext && (
                  <View
                    style={[styles.line, {backgroundColor: colors.border}]}
                  />
                )}
              </View>
              <View style={[styles.text, hasNext && styles.spaced]}>
                <AppText variant="label">
                  {t(`applicationStates.${state}`)}
                </AppText>
                <AppText variant="caption" color="muted">
                  {formatOfficialTime(at)}
                </AppText>
              </View>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0},
  entry: {alignItems: 'stretch'},
  track: {alignItems: 'center'},
  line: {flex: 1, width: 2},
  text: {flex: 1},
  spaced: {paddingBottom: SPACE.lg},
});
