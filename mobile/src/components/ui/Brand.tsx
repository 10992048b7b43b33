import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { LOGO } from '@/theme/logo';
import { lightPalette } from '@/theme/palettes';
import { Row } from './Stack';
import { Text } from './Text';

export function Brand() {
  const gradient = useId().replace(/\W/g, '');
  return (
    <Row accessible role="heading" aria-label="Health Tracker" gap="sm">
      <Svg aria-hidden width={40} height={40} viewBox="0 0 48 48">
        <Defs>
          <LinearGradient id={gradient} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={lightPalette.solid} />
            <Stop offset={1} stopColor={lightPalette.secondFill} />
          </LinearGradient>
        </Defs>
        <Rect width={48} height={48} rx={14} fill={`url(#${gradient})`} />
        <Path d={LOGO.heart} fill={lightPalette.onSolid} />
        <Path
          d={LOGO.pulse}
          fill="none"
          stroke={lightPalette.solid}
          strokeWidth={LOGO.pulseWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <View>
        <Text variant="stat" maxFontSizeMultiplier={1.2}>
          HEALTH
        </Text>
        <Text variant="overline" tone="muted" maxFontSizeMultiplier={1.2}>
          Tracker
        </Text>
      </View>
    </Row>
  );
}
