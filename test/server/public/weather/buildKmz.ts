import { buffer } from "node:stream/consumers";

import { ZipFile } from "yazl";

/** A MOSMIX_L file as DWD writes it, with hourly steps from 04:00 UTC. */
export function buildKmz(valuesByElement) {
  const timeSteps = Object.values(valuesByElement)[0].map(
    (_, index) =>
      `<dwd:TimeStep>${new Date(Date.UTC(2027, 0, 12, 4 + index)).toISOString()}</dwd:TimeStep>`,
  );
  const forecasts = Object.entries(valuesByElement).map(
    ([name, values]) =>
      `<dwd:Forecast dwd:elementName="${name}"><dwd:value>     ${values.join("     ")}</dwd:value></dwd:Forecast>`,
  );
  const kml = `<?xml version="1.0" encoding="ISO-8859-1" standalone="yes"?>
<kml:kml xmlns:dwd="urn:dwd" xmlns:kml="http://www.opengis.net/kml/2.2"><kml:Document>
  <kml:ExtendedData><dwd:ProductDefinition>
    <dwd:IssueTime>2027-01-12T03:00:00.000Z</dwd:IssueTime>
    <dwd:ForecastTimeSteps>${timeSteps.join("\n")}</dwd:ForecastTimeSteps>
  </dwd:ProductDefinition></kml:ExtendedData>
  <kml:Placemark>
    <kml:description>ERLENBRÜCK</kml:description>
    <kml:ExtendedData>${forecasts.join("\n")}</kml:ExtendedData>
  </kml:Placemark>
</kml:Document></kml:kml>`;
  const zipFile = new ZipFile();
  zipFile.addBuffer(Buffer.from(kml, "latin1"), "MOSMIX_L.kml");
  zipFile.end();
  return buffer(zipFile.outputStream);
}
