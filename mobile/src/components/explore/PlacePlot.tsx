import { formatCount } from '@tracker/core/format';
import { bearingBetween, formatDistance, type Position } from '@tracker/core/places/distance';
import { NEARBY_RADIUS_M } from '@tracker/core/places/places';
import Svg, { Circle, G, Line, Text } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import type { NearbyPlace } from '@/hooks/useNearbyPlaces';
import { useMe } from '@/store/session';
import { fillOf, washOf } from '@/theme/palettes';
import { faces } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';
import { CATEGORIES } from './categories';

export const MAP_HEIGHT = 248;

const RADIUS = 104;
const RINGS = [NEARBY_RADIUS_M / 2, NEARBY_RADIUS_M];

const scaled = (metres: number) => (metres / NEARBY_RADIUS_M) * RADIUS;

/** Each place's direction and distance from the player, north up. It needs no map provider. */
export function PlacePlot({ here, places }: { here: Position; places: NearbyPlace[] }) {
  const unit = useMe().weightUnit;
  const palette = usePalette();
  const lettering = { fill: palette.muted, fontSize: 11, fontFamily: faces.bold };
  return (
    <Card
      flush
      accessible
      role="img"
      aria-label={`Plot of ${formatCount(places.length, 'place')} around you`}
    >
      <Svg width="100%" height={MAP_HEIGHT} viewBox={`-144 -130 288 ${MAP_HEIGHT}`}>
        <Circle r={RADIUS} fill={palette.page} />
        <G stroke={palette.outline} fill="none">
          <Line x1={-RADIUS} x2={RADIUS} />
          <Line y1={-RADIUS} y2={RADIUS} />
          {RINGS.map((metres) => (
            <Circle key={metres} r={scaled(metres)} />
          ))}
        </G>
        {places.map((place) => (
          <Circle
            key={place.providerId}
            cx={scaled(place.metres) * Math.sin(bearingBetween(here, place))}
            cy={-scaled(place.metres) * Math.cos(bearingBetween(here, place))}
            r={4.5}
            fill={fillOf(palette, CATEGORIES[place.category].hue)}
            stroke={palette.card}
          />
        ))}
        <Circle r={14} fill={washOf(palette)} />
        <Circle r={6} fill={palette.solid} stroke={palette.card} strokeWidth={2} />
        <Text y={-RADIUS - 8} textAnchor="middle" {...lettering}>
          N
        </Text>
        <Text x={RADIUS + 7} y={4} {...lettering}>
          {formatDistance(NEARBY_RADIUS_M, unit)}
        </Text>
      </Svg>
    </Card>
  );
}
