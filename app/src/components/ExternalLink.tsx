import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { palette } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function ExternalLink({ label, url }: { label: string; url: string }): ReactNode {
  return (
    <Touchable role="link" onPress={() => void Linking.openURL(url)}>
      <AppText variant="captionStrong" color={palette.brandStrong} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Open-Meteo's licence requires both links wherever its data is shown. */
export function WeatherCreditLinks(): ReactNode {
  return (
    <>
      <ExternalLink label="Weather data by Open-Meteo.com" url="https://open-meteo.com/" />
      <ExternalLink label="CC BY 4.0" url="https://creativecommons.org/licenses/by/4.0/" />
    </>
  );
}

const styles = StyleSheet.create({
  label: { textDecorationLine: 'underline' },
});
