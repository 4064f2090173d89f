import { findShareToken } from "../shares";

const TOKEN = "V1StGXR8aZ5jdHi6BxmyT";

test.each([
  `https://rodbook.test/s/${TOKEN}`,
  `rodbook://s/${TOKEN}`,
  ` rodbook.test/s/${TOKEN}/\n`,
  `Here's Maple St (https://rodbook.test/s/${TOKEN}). Call me.`,
  `Plans: https://files.test/s/abc123 Job: https://rodbook.test/s/${TOKEN}?utm_source=sms`,
  `https://scanner.test/?url=https%3A%2F%2Frodbook.test%2Fs%2F${TOKEN}&data=05`,
])("finds the token in %j", (text) => {
  expect(findShareToken(text)).toBe(TOKEN);
});

test.each([
  "",
  "See you at 6",
  `https://rodbook.test/s/${TOKEN.slice(1)}`,
  `https://rodbook.test/s/${TOKEN}0`,
])("finds no token in %j", (text) => {
  expect(findShareToken(text)).toBeNull();
});
