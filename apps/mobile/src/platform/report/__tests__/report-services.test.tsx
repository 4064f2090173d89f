import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { createReportServices } from "../create-report-services";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

const { renderPdf, temporaryFiles } = createReportServices();
const PRINT_OPTIONS = { html: "<p>Bore 1</p>", width: 612, height: 792, textZoom: 100 };

afterEach(() => jest.restoreAllMocks());

describe("renderPdf", () => {
  test("passes the print options unchanged and returns the file's URI", async () => {
    printToFileAsync.mockResolvedValue({ uri: "file:///cache/Print/a.pdf", numberOfPages: 1 });

    expect(await renderPdf(PRINT_OPTIONS)).toBe("file:///cache/Print/a.pdf");
    expect(printToFileAsync).toHaveBeenCalledWith(PRINT_OPTIONS);
  });

  test("deletes the partial file that a failed render leaves on Android", async () => {
    const partialFile = new File(Paths.cache, "Print", "a.pdf");
    printToFileAsync.mockImplementation(async () => {
      partialFile.create({ intermediates: true });
      throw new Error("PDF write failed");
    });

    await expect(renderPdf(PRINT_OPTIONS)).rejects.toThrow("PDF write failed");
    expect(partialFile.exists).toBe(false);
  });
});

describe("temporaryFiles", () => {
  test("reads a created file as base64", async () => {
    const uri = await temporaryFiles.createFile(Uint8Array.of(0xff, 0xd8, 0xff));

    expect(await temporaryFiles.readBase64(uri)).toBe("/9j/");
  });

  test("deletes a file, also when it is already gone", async () => {
    const uri = await temporaryFiles.createFile(Uint8Array.of(1));

    temporaryFiles.deleteFile(uri);
    temporaryFiles.deleteFile(uri);

    expect(new File(uri).exists).toBe(false);
  });

  test("leaves no file after a failed write", async () => {
    const write = jest.spyOn(File.prototype, "write").mockImplementation(function writePartially() {
      this.create();
      throw new Error("ENOSPC");
    });

    await expect(temporaryFiles.createFile(Uint8Array.of(1))).rejects.toThrow("ENOSPC");
    expect(write.mock.contexts[0].exists).toBe(false);
  });
});
