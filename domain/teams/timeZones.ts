/** A large city for each common set of clock rules. Hermes cannot list the zones that it supports. */
const CITIES_BY_REGION = {
  America:
    'New_York Chicago Denver Phoenix Los_Angeles Anchorage Toronto Winnipeg Regina Edmonton Vancouver Halifax St_Johns Mexico_City Puerto_Rico Bogota Lima Caracas Santiago Sao_Paulo Argentina/Buenos_Aires',
  Pacific: 'Honolulu Guam Fiji Auckland',
  Europe:
    'London Dublin Lisbon Madrid Paris Amsterdam Berlin Rome Stockholm Warsaw Helsinki Athens Istanbul Moscow',
  Atlantic: 'Azores Reykjavik',
  Africa: 'Casablanca Accra Lagos Cairo Johannesburg Nairobi',
  Asia: 'Jerusalem Riyadh Tehran Dubai Karachi Kolkata Kathmandu Dhaka Bangkok Jakarta Singapore Hong_Kong Shanghai Manila Seoul Tokyo',
  Australia: 'Perth Darwin Adelaide Brisbane Melbourne Sydney',
};

const COMMON_TIME_ZONES = Object.entries(CITIES_BY_REGION).flatMap(
  ([region, cities]) => cities.split(' ').map(city => `${region}/${city}`),
);

/** For example "Los Angeles" for `America/Los_Angeles`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** The zones whose region or city contains `searchText`, starting with `preferredTimeZones`. */
export function searchTimeZones(
  searchText: string,
  preferredTimeZones: string[],
): string[] {
  const searchTerm = searchText.trim().toLowerCase().replace(/\s+/g, '_');
  return [...new Set([...preferredTimeZones, ...COMMON_TIME_ZONES])].filter(
    timeZone => timeZone.toLowerCase().includes(searchTerm),
  );
}
