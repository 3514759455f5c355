/** Every row of every table as text, the job queue included. */
export async function dumpDatabase(database) {
  const tables = await database.runQuery(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')",
  );
  const rows = [];
  for (const { name } of tables) {
    rows.push(
      ...(await database.runQuery(
        `select entry::text as text from ${name} as entry`,
      )),
    );
  }
  return rows.map(({ text }) => text).join("\n");
}

/** The latitudes and longitudes of the sample town in `text`. The seconds of a timestamp do not count. */
export function findSampleCoordinates(text, { lat, lon }) {
  const numbers = text.match(/(?<!\d:?)\d{1,2}\.\d{3,}/g) ?? [];
  return numbers.filter((number) =>
    [lat, lon].some((degrees) => Math.abs(number - degrees) < 0.1),
  );
}
