import { formatCoordinates } from '@rowrose/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { TextField, useField } from '../../components/forms/fields';
import { Column } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useServices } from '../../services';
import { palette, radii } from '../../theme';
import { parseLocation } from './vineyardForm';

export function LocationField(): ReactNode {
  const { LocationMap, getCoordinates } = useServices().device;
  const { value, setValue } = useField('location');
  const positionRequest = useMutation({
    mutationFn: getCoordinates,
    onSuccess: (coordinates) => {
      if (coordinates) setValue(formatCoordinates(coordinates));
    },
  });
  return (
    <Column gap="sm">
      <TextField
        name="location"
        label="Location (latitude, longitude)"
        hint="Type or paste it, or tap the map."
        placeholder="45.07, 7.68"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <View style={styles.map}>
        <LocationMap
          coordinates={parseLocation(value).value ?? null}
          onChange={(coordinates) => setValue(formatCoordinates(coordinates))}
        />
      </View>
      <Button
        variant="secondary"
        icon="locate-outline"
        label="Use my position"
        isBusy={positionRequest.isPending}
        onPress={positionRequest.mutate}
      />
      {(positionRequest.isError || positionRequest.data === null) && (
        <Notice
          tone="info"
          message="Your position is not available. Type the coordinates, or tap the map."
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 180,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: palette.outlineFaint,
  },
});
