import type { ObservationInput } from '@rowrose/contract';
import type { IconName } from '../../components/Icon';

export const OBSERVATION_KINDS: Record<
  ObservationInput['kind'],
  { icon: IconName; title: string; subtitle: string }
> = {
  stage: { icon: 'leaf-outline', title: 'Growth stage', subtitle: 'Corrects every forecast here' },
  rain: { icon: 'beaker-outline', title: 'Rain gauge', subtitle: 'Replaces a day’s modelled rain' },
  symptoms: {
    icon: 'eye-outline',
    title: 'Symptoms',
    subtitle: 'Oil spots, white felt, rot, or none',
  },
};
