import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps';
import type { LocationMapProps } from './device';

const EUROPE_REGION: Region = { latitude: 45, longitude: 8, latitudeDelta: 25, longitudeDelta: 25 };
const VINEYARD_SPAN = { latitudeDelta: 0.02, longitudeDelta: 0.02 };

export function NativeLocationMap({ coordinates, onChange }: LocationMapProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const { lat, lon } = coordinates ?? {};
  useEffect(() => {
    if (lat !== undefined && lon !== undefined)
      mapRef.current?.animateToRegion({ latitude: lat, longitude: lon, ...VINEYARD_SPAN });
  }, [lat, lon]);

  const position = coordinates && { latitude: coordinates.lat, longitude: coordinates.lon };
  const selectPosition = ({ latitude, longitude }: LatLng): void =>
    onChange({ lat: latitude, lon: longitude });
  return (
    <MapView
      ref={mapRef}
      aria-label="Map. Tap to place the vineyard."
      style={StyleSheet.absoluteFill}
      mapType="hybrid"
      toolbarEnabled={false}
      initialRegion={position ? { ...position, ...VINEYARD_SPAN } : EUROPE_REGION}
      onPress={({ nativeEvent }) => selectPosition(nativeEvent.coordinate)}
    >
      {position && (
        <Marker
          draggable
          coordinate={position}
          onDragEnd={({ nativeEvent }) => selectPosition(nativeEvent.coordinate)}
        />
      )}
    </MapView>
  );
}
