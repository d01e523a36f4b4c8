/* Writes .br and .gz copies of the web export's large files, so that the server compresses none per request. */
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";

const WEB_DIRECTORY = join(import.meta.dirname, "../apps/mobile/dist/web");
const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|ttf)$/;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const filePaths = readdirSync(WEB_DIRECTORY, {
  recursive: true,
  encoding: "utf8",
})
  .filter((fileName) => COMPRESSIBLE_FILE_PATTERN.test(fileName))
  .map((fileName) => join(WEB_DIRECTORY, fileName));

for (const filePath of filePaths) {
  const content = readFileSync(filePath);
  writeFileSync(`${filePath}.br`, brotliCompressSync(content, BROTLI_OPTIONS));
  writeFileSync(`${filePath}.gz`, gzipSync(content));
}
