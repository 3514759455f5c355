export const POSTCODES_CSV = `country_code,zipcode,place,province_code,community,latitude,longitude
DE,01067,Dresden,00,Kreisfreie Stadt Dresden,51.06,13.72
DE,29399,Erlenbrück,00,Landkreis Celle,52.82,10.4
`;

export const HOLIDAYS_CSV = `Id;Country;StartDate;EndDate;Type;Name
a;DE;2027-03-22;2027-04-03;School;DE Osterferien,EN Easter Holidays
b;DE;2027-05-07;;School;DE Brückentag,EN Bridge Day
`;

export const STATIONS_CFG = `ID    ICAO NAME                 LAT    LON     ELEV
----- ---- -------------------- -----  ------- -----
01001 ENJA JAN MAYEN             70.56   -8.40    10
03772 EGLL LONDON                51.29   -0.27    24
 E123 ---- ERLENBRÜCK A 7        52.49   10.24    80
`;

export function buildSquare(west, south, size) {
  const [east, north] = [west + size, south + size];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function buildStatesGeoJson(...features) {
  return JSON.stringify({
    type: "FeatureCollection",
    features: features.map(([properties, type, coordinates]) => ({
      type: "Feature",
      properties,
      geometry: { type, coordinates },
    })),
  });
}
