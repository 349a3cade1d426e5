import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Rect, Text as SvgText} from 'react-native-svg';
import {useColors} from '../../theme/themes';
import {FONT_FAMILIES} from '../../theme/typography';
import {AppText} from '../basic/AppText';
import {Card} from '../basic/Card';

const LINE_INDEXES = [0, 1, 2, 3];
const FIRST_LINE_Y = 52;
const LINE_HEIGHT = 22;
const LEFT_X = 16;
const RIGHT_X = 284;
const CHARACTER_WIDTH = 9;

interface DocumentGuideProps {
  /** The title and field label are in Chinese in every language, as on the document. */
  documentTitle: string;
  fieldLabel: string;
  highlightedText: string;
  /** Which of the four drawn lines holds the field. */
  lineIndex: number;
  caption: string;
}

/** A schematic document with the characters to copy marked at the end of one line. */
export function DocumentGuide({
  documentTitle,
  fieldLabel,
  highlightedText,
  lineIndex,
  caption,
}: DocumentGuideProps): ReactNode {
  const colors = useColors();
  const fieldY = FIRST_LINE_Y + lineIndex * LINE_HEIGHT;
  const markWidth = (highlightedText.length + 1) * CHARACTER_WIDTH;
  const markX = RIGHT_X - markWidth;
  const font = {fontFamily: FONT_FAMILIES.bold, fontSize: 12};

  return (
    <Card>
      <View aria-hidden>
        <Svg width="100%" height={138} viewBox="0 0 300 138">
          <Rect
            x={1}
            y={1}
            width={298}
            height={136}
            rx={10}
            fill={colors.page}
            stroke={colors.fieldBorder}
          />
          <SvgText
            {...font}
            x={150}
            y={26}
            textAnchor="middle"
            fill={colors.muted}>
            {documentTitle}
          </SvgText>
          {LINE_INDEXES.filter(index => index !== lineIndex).map(index => (
            <Rect
              key={index}
              x={LEFT_X}
              y={FIRST_LINE_Y + index * LINE_HEIGHT - 4}
              width={index % 2 ? 190 : RIGHT_X - LEFT_X}
              height={8}
              rx={4}
              fill={colors.border}
            />
          ))}
          <SvgText
            {...font}
            x={markX - 4}
            y={fieldY + 4}
            textAnchor="end"
            fill={colors.muted}>
            {fieldLabel}
          </SvgText>
          <Rect
            x={markX}
            y={fieldY - 11}
            width={markWidth}
            height={22}
            rx={6}
            fill={colors.accentTint}
            stroke={colors.accent}
            strokeWidth={2}
          />
          <SvgText
            {...font}
            x={markX + markWidth / 2}
            y={fieldY + 4}
            textAnchor="middle"
            fill={colors.accent}>
            {highlightedText}
          </SvgText>
        </Svg>
      </View>
      <AppText variant="caption" color="muted">
        {caption}
      </AppText>
    </Card>
  );
}
