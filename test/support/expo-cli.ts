import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

/** Runs an executable from node_modules/.bin with Expo's offline settings, and returns its output. */
export function runTool(name: string, args: string[], cwd = ".") {
  return execFileSync(resolve("node_modules/.bin", name), args, {
    cwd,
    encoding: "utf8",
    stdio: "pipe",
    env: {
      ...process.env,
      NODE_ENV: "production",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
  });
}

/** Exports the iOS bundle to a temporary directory and describes its contents. */
export function exportIosBundle() {
  const outputDirectory = mkdtempSync(join(tmpdir(), "doorsill-export-"));
  const readJson = (path: string) =>
    JSON.parse(readFileSync(join(outputDirectory, path), "utf8"));
  const getSize = (path: string) => statSync(join(outputDirectory, path)).size;
  try {
    runTool("expo", [
      "export",
      "--platform",
      "ios",
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ]);
    const {
      bundle,
      assets,
    }: { bundle: string; assets: { path: string; ext: string }[] } =
      readJson("metadata.json").fileMetadata.ios;
    return {
      bytecodeSize: getSize(bundle),
      assets: assets.map(({ path, ext }) => ({
        extension: ext,
        size: getSize(path),
      })),
      sourcePaths: readJson(`${bundle}.map`).sources as string[],
    };
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
