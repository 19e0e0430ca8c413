import type { LocationMapProps } from '@rowrose/app/src/device/device';
import { fonts, palette } from '@rowrose/app/src/theme';
import type { MouseEvent, ReactNode } from 'react';

const DEFAULT_CENTRE = { lat: 45, lon: 8 };
const DEGREES_PER_PIXEL = 0.0005;

/** A grid without map tiles, centred on the pin. A click moves the pin. */
export function BrowserLocationMap({ coordinates, onChange }: LocationMapProps): ReactNode {
  function movePin({ currentTarget, clientX, clientY }: MouseEvent): void {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const { lat, lon } = coordinates ?? DEFAULT_CENTRE;
    onChange({
      lat: lat - (clientY - top - height / 2) * DEGREES_PER_PIXEL,
      lon: lon + (clientX - left - width / 2) * DEGREES_PER_PIXEL,
    });
  }
  return (
    <svg
      role="img"
      aria-label="Map"
      width="100%"
      height="100%"
      cursor="crosshair"
      onClick={movePin}
    >
      <pattern id="map-grid" width="30" height="30" patternUnits="userSpaceOnUse">
        <path d="M30 0H0V30" fill="none" stroke={palette.outline} strokeWidth="2" />
      </pattern>
      <rect width="100%" height="100%" fill="url(#map-grid)" />
      {coordinates && (
        <circle
          cx="50%"
          cy="50%"
          r="9"
          fill={palette.brandStrong}
          stroke={palette.surface}
          strokeWidth="3"
        />
      )}
      <text
        x="50%"
        y="92%"
        textAnchor="middle"
        fontFamily={fonts.regular}
        fontSize="12"
        fill={palette.foregroundMuted}
      >
        The phone shows a satellite map here
      </text>
    </svg>
  );
}
