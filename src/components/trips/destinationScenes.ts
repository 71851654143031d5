import { findAirport } from '../../libs/reference';

type Scene =
  | 'coast'
  | 'desert'
  | 'mountains'
  | 'oldTown'
  | 'riverside'
  | 'skyline';

const DEFAULT_SCENE: Scene = 'skyline';

// prettier-ignore
const SCENE_TABLE: { scene: Scene; airports: string[]; countries: string[] }[] = [
  {
    scene: 'skyline',
    airports: ['RUH', 'BKK', 'DMK', 'CGK', 'FRA', 'YYZ', 'MNL'],
    countries: [],
  },
  {
    scene: 'coast',
    airports: ['RSI', 'SLL', 'SSH', 'HRG', 'AQJ', 'AYT', 'BJV', 'DLM', 'NCE', 'PMI', 'AGP', 'MIA', 'HNL', 'CUN', 'GOI', 'LGK', 'ZNZ', 'GIG'],
    countries: ['MV', 'SC', 'MU', 'LK', 'TH', 'ID', 'PH', 'CY', 'MT', 'GR', 'FJ', 'PF', 'BS', 'BB', 'JM', 'DO', 'CU'],
  },
  {
    scene: 'desert',
    airports: ['ULH', 'RKT', 'AAN', 'LAS', 'PHX'],
    countries: ['SA', 'OM', 'JO', 'EG', 'LY', 'DZ', 'MR', 'SD', 'NA'],
  },
  {
    scene: 'mountains',
    airports: ['AHB', 'TIF', 'TZX', 'MUC', 'DEN', 'ISB', 'SXR'],
    countries: ['CH', 'AT', 'GE', 'AM', 'BA', 'SI', 'NO', 'IS', 'NP', 'KG', 'KZ', 'CA', 'NZ', 'CL', 'PE'],
  },
  {
    scene: 'oldTown',
    airports: ['JED', 'MED', 'CAI', 'MCT'],
    countries: ['TR', 'MA', 'TN', 'IQ', 'IR', 'SY', 'LB', 'YE', 'UZ', 'AZ', 'PK', 'IN', 'BD'],
  },
  {
    scene: 'riverside',
    airports: [],
    countries: ['GB', 'IE', 'FR', 'NL', 'BE', 'DE', 'CZ', 'HU', 'PL', 'DK', 'SE', 'IT', 'ES', 'PT'],
  },
];

/** Chooses by airport, then by country. */
export function getScene(airportCode: string): Scene {
  const countryCode = findAirport(airportCode)?.country ?? '';
  const row =
    SCENE_TABLE.find(({ airports }) => airports.includes(airportCode)) ??
    SCENE_TABLE.find(({ countries }) => countries.includes(countryCode));
  return row?.scene ?? DEFAULT_SCENE;
}
