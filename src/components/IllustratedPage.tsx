import type { ReactElement } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

type IllustratedPageProps = { title: string; fill: string };

const TABLE_ROWS = [
  ['To', 'Front desk'],
  ['Date', 'Today'],
  ['Pages', '3, including this one'],
  ['Priority', 'Please reply'],
];

const BODY_LINES = [
  'Please read the form on the next page, sign it and return it by fax.',
  'The earlier letter and our approval are attached.',
  '',
  'If any page is missing or hard to read, call our office.',
  'Thank you for your help with this request.',
];

/** One 136 × 176 page of `TrayIllustration`. */
export function IllustratedPage({ title, fill }: IllustratedPageProps): ReactElement {
  const { colors, fonts, isDark } = useTheme();
  return (
    <G fill={colors.ink} fontFamily={fonts.regular} fontSize={3.6} textAnchor="middle">
      <Rect
        width={136}
        height={176}
        rx={1.5}
        fill={fill}
        stroke={isDark ? 'none' : colors.border}
      />
      <Path
        d="M10 8h26M60 8h32M118 8h8"
        stroke={colors.ink}
        strokeOpacity={0.45}
        strokeWidth={1.4}
        strokeDasharray="3 0.8 1.5 0.8"
      />
      <Text x={68} y={23} fontFamily={fonts.bold} fontSize={8}>
        {title}
      </Text>
      <Text x={68} y={28.5}>
        Received on your team's line
      </Text>
      <Rect x={10} y={32} width={116} height={2} />
      <Text x={68} y={43} fontFamily={fonts.serif} fontSize={6}>
        For your attention
      </Text>
      <Path
        d="M10 47h116v34H10zM10 55.5h116M10 64h116M10 72.5h116M44 47v34"
        fill="none"
        stroke={colors.ink}
        strokeWidth={0.9}
      />
      {TABLE_ROWS.map(([label, value], rowIndex) => (
        <G key={label} transform={`translate(0 ${52.5 + rowIndex * 8.5})`}>
          <Text x={27} fontFamily={fonts.bold}>
            {label}
          </Text>
          <Text x={85}>{value}</Text>
        </G>
      ))}
      {BODY_LINES.map((line, lineIndex) => (
        <Text key={lineIndex} x={68} y={89 + lineIndex * 5.5}>
          {line}
        </Text>
      ))}
      <Text x={68} y={126}>
        Received by: ______________________ Date: __________
      </Text>
    </G>
  );
}
