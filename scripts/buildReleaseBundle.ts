import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync } from "node:fs";
import path from "node:path";

export const PLATFORMS = ["android", "ios"] as const;
export type Platform = (typeof PLATFORMS)[number];

/**
 * Runs Metro as the native release builds do. Returns the bundled source files,
 * relative to the project's root and with forward slashes.
 */
export function buildReleaseBundle(
  platform: Platform,
  bundlePath: string,
): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  execFileSync(process.execPath, [
    "node_modules/react-native/cli.js",
    "bundle",
    `--platform=${platform}`,
    "--entry-file=index.js",
    "--dev=false",
    "--minify=false",
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, "utf8"),
  );
  return sources.map((source) =>
    path.relative(".", source).replaceAll(path.sep, "/"),
  );
}
