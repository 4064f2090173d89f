import { decodeText } from "../decode-text";
import { toDiskName, toRecordName } from "../file-names";
import { resolveFileType } from "../file-types";
import { findUniqueName, sortWithUniqueNames } from "../unique-names";

const toItems = (names) => names.map((name, index) => ({ id: String(index), name }));
const listNames = (items) => items.map((item) => item.name);

test.each([
  ["  plan \n 2.pdf ", "plan 2.pdf"],
  ["Pen\u0303a.pdf", "Peña.pdf"],
  ["invoice\u202Efdp.exe", "invoicefdp.exe"],
  ["", "Untitled"],
  [`${"a".repeat(300)}.pdf`, `${"a".repeat(116)}.pdf`],
  [`a${"🚧".repeat(100)}.pdf`, `a${"🚧".repeat(57)}.pdf`],
])("toRecordName cleans case %#", (sourceName, expectedName) => {
  expect(toRecordName(sourceName)).toBe(expectedName);
});

test.each([
  ["Peña 🚧.pdf", "Peña 🚧.pdf"],
  ["50% #2? a:b/[c]|.pdf", "50_ _2_ a_b__c__.pdf"],
  ["../../account.db", "_._.._account.db"],
  ["..", "__"],
  [".hidden", "_hidden"],
  [`${"図".repeat(116)}.pdf`, `${"図".repeat(76)}.pdf`],
])("toDiskName cleans case %#", (name, expectedName) => {
  expect(toDiskName(name)).toBe(expectedName);
});

test.each([
  ["plan.pdf", ["PLAN.PDF"], "plan (2).pdf"],
  ["plan.pdf", ["plan.pdf", "plan (2).pdf"], "plan (3).pdf"],
  ["Rev 1.2", ["Rev 1.2"], "Rev 1.2 (2)"],
  [`${"a".repeat(116)}.pdf`, [`${"a".repeat(116)}.pdf`], `${"a".repeat(112)} (2).pdf`],
])("findUniqueName numbers case %#", (name, takenNames, expectedName) => {
  expect(findUniqueName(name, toItems(takenNames))).toBe(expectedName);
});

test("sorts numbers by value, ignoring case and accents", () => {
  const items = toItems(["sheet 10.pdf", "Zoning.pdf", "Sheet 2.pdf", "Álamo.pdf"]);

  expect(listNames(sortWithUniqueNames(items))).toEqual([
    "Álamo.pdf",
    "Sheet 2.pdf",
    "sheet 10.pdf",
    "Zoning.pdf",
  ]);
});

test("a merged duplicate does not take another file's numbered name", () => {
  expect(sortWithUniqueNames(toItems(["a.pdf", "A.pdf", "a (2).pdf"]))).toEqual([
    { id: "0", name: "a.pdf" },
    { id: "2", name: "a (2).pdf" },
    { id: "1", name: "A (3).pdf" },
  ]);
});

test.each([
  ["PLAN.PDF", "application/octet-stream", { name: "PLAN.PDF", mime: "application/pdf" }],
  ["Permit", "application/pdf", { name: "Permit.pdf", mime: "application/pdf" }],
  ["notes", "Text/Plain; charset=utf-8", { name: "notes.txt", mime: "text/plain" }],
  ["README", "*/*", { name: "README", mime: "application/octet-stream" }],
])("resolves the type of %s sent as %s", (name, reportedType, expectedFields) => {
  expect(resolveFileType(name, reportedType)).toEqual(expectedFields);
});

test.each([
  ["UTF-8", Buffer.from("Peña’s 5°")],
  ["UTF-8 with a BOM", Buffer.from("\uFEFFPeña’s 5°")],
  ["UTF-16LE", Buffer.from("\uFEFFPeña’s 5°", "utf16le")],
  ["UTF-16BE", Buffer.from("\uFEFFPeña’s 5°", "utf16le").swap16()],
  ["Windows-1252", Buffer.from("Pe\xF1a\x92s 5\xB0", "latin1")],
])("decodes %s", (_encoding, bytes) => {
  expect(decodeText(bytes)).toBe("Peña’s 5°");
});
