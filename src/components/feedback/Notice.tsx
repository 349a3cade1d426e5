import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '../../theme/colors';
import {RADIUS, SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {AppText} from '../basic/AppText';
import {Icon, type IconName} from '../basic/Icon';
import {Column, Row} from '../basic/Layout';

const TONE_ICONS: Record<Tone, IconName> = {
  muted: 'information-outline',
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  title: string;
  detail?: string | null;
  icon?: IconName;
  /** The next step, usually an `inline` button. */
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  detail,
  icon = TONE_ICONS[tone],
  children,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const backgroundColor = colors[`${tone}Tint`];
  // The accent tint alone is too close to the page's colour.
  const borderColor = tone === 'accent' ? colors.accentBorder : backgroundColor;
  return (
    <Row style={[styles.notice, {backgroundColor, borderColor}]}>
      <Icon name={icon} color={tone} size={20} />
      <Column gap="xs" isFlexible>
        <AppText variant="label" color={tone}>
          {title}
        </AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    padding: SPACE.md - 1,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
});
