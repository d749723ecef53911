import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import type { SiteMapProps } from './types';

const REGION_SPAN_DEGREES = 0.004;

export function DeviceSiteMap({ point }: SiteMapProps): ReactNode {
  const coordinate = { latitude: point.lat, longitude: point.lng };
  const span = { latitudeDelta: REGION_SPAN_DEGREES, longitudeDelta: REGION_SPAN_DEGREES };
  return (
    <View style={styles.staticMap}>
      <MapView liteMode region={{ ...coordinate, ...span }} style={StyleSheet.absoluteFill}>
        <Marker coordinate={coordinate} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ staticMap: { flex: 1, pointerEvents: 'none' } });
