import { formatQuantity, type ModelName, type UnitSystem } from '@rowrose/contract';

interface ModelNote {
  method: string;
  limits: string;
  source: string;
}

export function createModelNotes(units: UnitSystem): Record<ModelName, ModelNote> {
  const formatTemp = (tempC: number): string => formatQuantity(tempC, 'celsius', units, 1);
  const formatRain = (rainMm: number): string => formatQuantity(rainMm, 'mm', units);
  return {
    phenology: {
      method: `Each day’s mean temperature is added up until it reaches the variety’s figure for a stage. The chart shows the usual total above ${formatTemp(10)}. Past the forecast, dates follow a typical year for your latitude.`,
      limits:
        'At a new site, expect to be out by about 6 days at flowering and 13 at veraison. It is untested in the southern hemisphere. The sugar estimate is only good for ranking vineyards.',
      source:
        'Parker et al. 2013 and 2020; Molitor et al. 2014; field records from Davis, Prosser and Remich.',
    },
    downy: {
      method: `A first infection needs ${formatRain(10)} of rain in 24 hours at ${formatTemp(10)} or more, from three leaves on. Once it has incubated, wet hours and warmth drive later ones. A spray is advised for critical infections, and for any from just before flowering to pea-sized berries.`,
      limits:
        'It scores infection weather, not the disease itself. A local storm can be missed, so enter your rain gauge. Leaf wetness is estimated from humidity and rain.',
      source: 'Baldacci 1947; Blaeser and Weltzien 1979; Rossi et al. 2008.',
    },
    powdery: {
      method: `Days with six hours running between ${formatTemp(21)} and ${formatTemp(30)} raise an index, and other days lower it. Until flowering ends, mild rain counts too. Risk falls as the berries harden.`,
      limits: 'It does not know how much mildew overwintered in your vines.',
      source: 'Gubler et al. 1999; the ascospore rule after Gadoury.',
    },
    grey_mould: {
      method:
        'The length and warmth of each wet spell are scored at flowering and from bunch closure. At most one spray is advised at each of flowering, bunch closure and veraison.',
      limits:
        'It was fitted on ripe berries, so its use on flowers is an extension. Wounds and tight bunches are not counted.',
      source: 'Broome et al. 1995.',
    },
    black_rot: {
      method:
        'After rain, leaves must stay wet for 6 to 24 hours, depending on the temperature. A spray is advised from just before flowering until the berries touch.',
      limits:
        'It assumes that the fungus is present. You can switch its spray advice off in the vineyard’s details.',
      source: 'Spotts 1977; Molitor et al. 2012.',
    },
    coverage: {
      method:
        'Cover starts at 1 and halves in half of the product’s persistence. A rain above its rainfastness halves it again. Vines count as protected until the product runs out or is washed off, if at least 90% of the area was sprayed.',
      limits:
        'New growth and spray quality are not counted. Copy a product to correct its figures from your label.',
      source: 'Persistence and rainfastness are estimates by substance.',
    },
    moth: {
      method: `Warmth above ${formatTemp(10)} times the three flights.`,
      limits:
        'The flight figures are estimates. It says when to look, not how many moths there are.',
      source: 'After Touzeau 1981.',
    },
    mealybug: {
      method: `Warmth between ${formatTemp(16.6)} and ${formatTemp(35.6)} times each generation.`,
      limits: 'It counts from the start of the season, not from a first sighting.',
      source: 'Walton and Pringle 2005.',
    },
    leafhopper: {
      method: `Warmth above ${formatTemp(10)} times egg hatch, the third nymph stage and the adults of the carrier of flavescence dorée.`,
      limits: 'The dates in your regional order always come first.',
      source: 'Our own estimates.',
    },
    frost: {
      method: `The alarm is critical when ${formatTemp(-1)} or less is forecast between budburst and harvest.`,
      limits:
        'The forecast is for head height over a wide area. Hollows and low buds can be colder.',
      source: 'The hourly forecast.',
    },
    heat: {
      method: `Three hours running above ${formatTemp(35)} are a warning, and six are critical.`,
      limits: 'Bunches in the sun are hotter than the air.',
      source: 'The hourly forecast. The six hours are our estimate.',
    },
    water: {
      method:
        'A daily balance of rain and logged irrigation against what the vines use, for your soil texture. An irrigated vineyard’s daily deficit counts half.',
      limits:
        'It assumes deep roots, and a full soil at the start of the season. Shallow or stony soil dries sooner.',
      source: 'FAO paper 56 (Allen et al. 1998).',
    },
    nutrients: {
      method: 'What the expected crop removes is set against the fertiliser logged this season.',
      limits: 'It leaves out what the soil supplies. A litre of fertiliser counts as a kilogram.',
      source: 'Removal figures from A. Teubes. The weighting is our estimate.',
    },
    weeds: {
      method:
        'Warmth on moist soil is added up since budburst, or since the last weeding or herbicide.',
      limits: 'It does not know your weeds or your cover crop.',
      source: 'Our own estimates.',
    },
  };
}
