import { ApiError } from "../../api/api-error";
import { DamagedFileError } from "../../media/media-errors";
import { extractErrorFacts } from "../error-facts";

const SECRET = "V1StGXR8Z5jdHi6BmyT0a";

function createError(properties) {
  return Object.assign(new Error("Failed"), properties);
}

test.each([
  ["a JSON parse error", new SyntaxError(`Unexpected token, "${SECRET}" is not valid JSON`)],
  ["a share link's path", new ApiError("network", `GET /shares/${SECRET} failed`)],
  ["a file name", new DamagedFileError(`${SECRET}.pdf`, 10)],
  ["a reply's unknown code", new ApiError("refused", "Refused", 400, SECRET)],
  ["a message that imitates a frame", new Error(`Bad note\n    at ${SECRET} (notes:1:2)\n`)],
  ["a replaced message", createError({ stack: `Error: Old\n    at ${SECRET} (notes:1:2)` })],
  ["a frame's URL", createError({ stack: `Error: Failed\n    at open (/s/${SECRET}:1:2)` })],
  ["an error's name", createError({ name: SECRET })],
  ["an error's properties", createError({ code: SECRET, cause: new Error(SECRET) })],
  ["a thrown string", SECRET],
  ["a thrown object", { name: SECRET, message: SECRET }],
])("copies no text from %s", (_description, error) => {
  expect(JSON.stringify(extractErrorFacts(error))).not.toContain(SECRET);
});

test("keeps the status and the known code of a refusal", () => {
  expect(extractErrorFacts(new ApiError("refused", "Retry later", 503, "unavailable"))).toEqual({
    errorName: "ApiError",
    errorCode: "unavailable",
    httpStatus: 503,
    stackFrames: [],
  });
});

test("reads function names and positions from a Hermes stack", () => {
  const stack = [
    "Error: Failed",
    "    at RodRow (address at index.android.bundle:1:48211)",
    "    at map (native)",
    "    at RodTable (address at /var/containers/Rodbook.app/main.jsbundle:1:50302)",
  ].join("\n");

  expect(extractErrorFacts(createError({ stack })).stackFrames).toEqual([
    "RodRow@1:48211",
    "RodTable@1:50302",
  ]);
});

test("keeps at most 8 stack frames", () => {
  const stack = `Error: Failed${"\n    at recurse (bundle:1:2)".repeat(50)}`;

  expect(extractErrorFacts(createError({ stack })).stackFrames).toHaveLength(8);
});
