/**
 * Normalized names between bars, such as `| new york | nyc |`. One substring test then finds a
 * whole name (`| nyc |`), the start of a name (`| new`) or the start of a word (` york`).
 */
export type SearchNames = string;

export interface NamedRecord {
  code: string;
  name: string;
  nameAr?: string;
  searchNames: SearchNames;
}

export type Airline = NamedRecord;

export interface Country extends NamedRecord {
  currency: string | null;
}

export interface Currency extends NamedRecord {
  /** The number of fraction digits. */
  precision: number;
  symbol: string;
  symbolAr: string;
}

/** `searchNames` holds the names of the airport's city. */
export interface Airport extends NamedRecord {
  metroCode: string;
  country: string;
  city: string;
  cityAr: string;
  /** The normalized words of the airport's codes and names. */
  keywords: string;
  /** An IANA name, such as `Asia/Dubai`. */
  timeZone: string;
}

/** An airport as bundled. An absent value is an empty string. */
export type AirportRow = [
  code: string,
  metroCode: string,
  country: string,
  name: string,
  nameAr: string,
  city: string,
  cityAr: string,
  searchNames: SearchNames,
  keywords: string,
  timeZone: string,
];
