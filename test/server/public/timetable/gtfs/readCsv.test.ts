import { Readable } from "node:stream";

import fc from "fast-check";

import { readCsv } from "../../../../../server/src/public/timetable/gtfs/readCsv";

async function readRows(text, chunkBytes = 1 << 16) {
  const bytes = Buffer.from(text);
  const chunks = [];
  for (let start = 0; start < bytes.length; start += chunkBytes) {
    chunks.push(bytes.subarray(start, start + chunkBytes));
  }
  const rows = [];
  await readCsv(
    Readable.from(chunks),
    { fileName: "test.txt", requiredColumns: ["a"] },
    (row) => rows.push([row.lineNumber, row.getText("a"), row.getText("b")]),
  );
  return rows;
}

it("reads back any quoted values and their lines, wherever the chunks end", async () => {
  const value = fc
    .string({ unit: fc.constantFrom("x", "ü", ",", '"', "\n", " ") })
    .map((text) => `<${text}>`);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(value, value)),
      fc.constantFrom("\n", "\r\n", "\r"),
      fc.integer({ min: 1, max: 20 }),
      async (records, lineEnd, chunkBytes) => {
        const lines = records.map((fields) =>
          fields.map((field) => `"${field.replaceAll('"', '""')}"`).join(","),
        );
        let nextLineNumber = 2;
        const expectedRows = records.map((fields) => {
          const lineNumber = nextLineNumber;
          nextLineNumber += fields.join("").split("\n").length;
          return [lineNumber, ...fields];
        });

        expect(
          await readRows(["a,b", ...lines].join(lineEnd), chunkBytes),
        ).toEqual(expectedRows);
      },
    ),
    { seed: 1 },
  );
});

it.each([
  ['Gasthaus "Linde"', 'Gasthaus "Linde"'],
  ['"Gasthaus "Linde""', 'Gasthaus "Linde"'],
  ['"Gasthaus "Linde", Nord"', 'Gasthaus "Linde", Nord'],
  ['""Linde" Nord"', '"Linde" Nord'],
  ['"Linde" Nord', '"Linde" Nord'],
  ['"12" Rohr"', '12" Rohr'],
  [' "Linde, Nord" ', "Linde, Nord"],
  ['"Linde', '"Linde'],
])("keeps the row of the misquoted value %s", async (field, expectedValue) => {
  expect(await readRows(`a,b\n${field},1\n"next",2\n`)).toEqual([
    [2, expectedValue, "1"],
    [3, "next", "2"],
  ]);
});

it("reads missing trailing fields as empty", async () => {
  expect(await readRows("a,b\n1\n")).toEqual([[2, "1", ""]]);
});

it.each([
  [
    "a quote that is never closed",
    'a,b\n1,2\n3,"4\n5,6\n',
    "test.txt, line 3, column b: the quote is never closed",
  ],
  [
    "an unquoted comma",
    "a,b\nUlm, Hbf,2\n",
    "test.txt, line 2, column 3: expected 2 fields, got 3",
  ],
  [
    "semicolons",
    "a;b\n1;2\n",
    'line 1, column a: the required column is missing; expected a comma-separated UTF-8 header, got "a;b"',
  ],
  [
    "Latin-1 text",
    Buffer.from("a,b\n1,München\n", "latin1"),
    "test.txt, line 2, column b: expected UTF-8 text",
  ],
  [
    "an endless record",
    `a,b\n${"x".repeat(2 << 20)}`,
    "test.txt, line 2, column a: the record exceeds",
  ],
])("refuses %s", async (_, text, expectedMessage) => {
  await expect(readRows(text)).rejects.toThrow(expectedMessage);
});
