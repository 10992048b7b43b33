import { EARTH_RADIUS_M, toRadians, type Position } from '@tracker/core/places/distance';
import { NEARBY_RADIUS_M, type Place } from '@tracker/core/places/places';
import Constants from 'expo-constants';
import { Fragment } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { Card } from '@/components/ui/Card';
import type { NearbyPlace } from '@/hooks/useNearbyPlaces';
import { fillOf } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';
import { CATEGORIES } from './categories';
import { MAP_HEIGHT, PlacePlot } from './PlacePlot';

const SPAN_DEGREES = (2 * NEARBY_RADIUS_M) / EARTH_RADIUS_M / toRadians(1);

const coordinateOf = ({ lat, lon }: Position) => ({ latitude: lat, longitude: lon });

interface PlaceMapProps {
  here: Position;
  places: NearbyPlace[];
  onOpen: (place: Place) => void;
}

export function PlaceMap({ here, places, onOpen }: PlaceMapProps) {
  const palette = usePalette();
  // Without a key, Google's map would crash the app.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapKey) {
    return <PlacePlot here={here} places={places} />;
  }
  // On Android a marker added or moved among others overwrites one (react-native-maps#5859).
  // So they keep one order, and a change of places replaces them all.
  const pins = [...places].sort((one, other) => (one.providerId < other.providerId ? -1 : 1));
  return (
    <Card flush>
      <MapView
        style={{ height: MAP_HEIGHT }}
        initialRegion={{
          ...coordinateOf(here),
          latitudeDelta: SPAN_DEGREES,
          longitudeDelta: SPAN_DEGREES,
        }}
        showsUserLocation
        showsMyLocationButton
        toolbarEnabled={false}
        moveOnMarkerPress={false}
      >
        <Fragment key={pins.map((place) => place.providerId).join()}>
          {pins.map((place) => (
            <Marker
              key={place.providerId}
              coordinate={coordinateOf(place)}
              title={place.name}
              pinColor={fillOf(palette, CATEGORIES[place.category].hue)}
              onPress={() => onOpen(place)}
            />
          ))}
        </Fragment>
      </MapView>
    </Card>
  );
}
