/**
 * Checks what can be checked of the native projects without an SDK: autolinking, codegen,
 * and that every class, file and resource that they refer to exists.
 */
import { execFileSync } from "node:child_process";
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { XMLValidator } from "fast-xml-parser";
import { parse as parsePlist, parseOpenStep } from "plist";

import packageJson from "../package.json";

const ANDROID_MAIN = "android/app/src/main";
const KOTLIN_ROOT = `${ANDROID_MAIN}/java/com/wakelore/app`;
const IOS_MODULE = "ios/Wakelore/AlarmSupport/AlarmSupportModule.mm";

interface LinkedPackage {
  platforms: { android: object | null; ios: object | null };
}

interface XcodeObject {
  isa: string;
  path?: string;
  fileRef?: string;
  files?: string[];
  children?: string[];
}

function readText(file: string): string {
  return readFileSync(file, "utf8");
}

function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .map((file) => path.join(directory, file))
    .filter((file) => pattern.test(file));
}

/** Returns the capture groups of each match, joined by "/". */
function findAll(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match.slice(1).join("/"));
}

function listMissing(
  kind: string,
  names: string[],
  exists: (name: string) => boolean,
): string[] {
  if (names.length === 0) {
    return [`Found no ${kind} to check`];
  }
  return [...new Set(names)]
    .filter((name) => !exists(name))
    .map((name) => `Missing ${kind}: ${name}`);
}

function runNode(script: string, ...parameters: string[]): string {
  return execFileSync(
    process.execPath,
    [`node_modules/react-native/${script}`, ...parameters],
    { encoding: "utf8" },
  );
}

function checkAutolinking(
  linkedPackages: Record<string, LinkedPackage>,
): string[] {
  const nativePackages = Object.keys(packageJson.dependencies).filter((name) =>
    readdirSync(`node_modules/${name}`).some((file) =>
      file.endsWith(".podspec"),
    ),
  );
  return listMissing(
    "autolinked package",
    nativePackages.filter((name) => name !== "react-native"),
    (name) =>
      Boolean(
        linkedPackages[name]?.platforms.android &&
        linkedPackages[name].platforms.ios,
      ),
  );
}

function checkCodegen(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "wakelore-codegen-"));
  try {
    for (const platform of ["android", "ios"]) {
      runNode(
        "scripts/generate-codegen-artifacts.js",
        "-p",
        ".",
        "-t",
        platform,
        "-o",
        outputDirectory,
      );
    }
    const readGenerated = (pattern: RegExp) =>
      listFiles(outputDirectory, pattern).map(readText).join("");
    const javaSpec = readGenerated(/NativeAlarmSupportAndroidSpec\.java$/);
    const objcProtocol = findAll(
      readGenerated(/AlarmSupportSpec\.h$/),
      /@protocol(.*?)@end/gs,
    ).join("");
    const listSelectors = (source: string) =>
      findAll(source, /^- (\([^;{]+)/gm).map((method) =>
        method.replace(/\s+/g, ""),
      );
    const kotlinModule = readText(`${KOTLIN_ROOT}/alarm/AlarmSupportModule.kt`);
    const objcSelectors = listSelectors(readText(IOS_MODULE));
    return [
      ...listMissing(
        "Kotlin override",
        findAll(javaSpec, /public abstract \w+ (\w+)\(/g),
        (name) => kotlinModule.includes(`override fun ${name}(`),
      ),
      ...listMissing(
        "Objective-C method",
        listSelectors(objcProtocol),
        (name) => objcSelectors.includes(name),
      ),
      ...listMissing(
        "Objective-C class",
        Object.values(packageJson.codegenConfig.ios.modulesProvider),
        (name) => readText(IOS_MODULE).includes(`@implementation ${name} `),
      ),
    ];
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function checkAndroidProject(): string[] {
  const xmlFiles = listFiles(ANDROID_MAIN, /\.xml$/);
  const xml = xmlFiles.map(readText).join("");
  const kotlin = listFiles(KOTLIN_ROOT, /\.kt$/).map(readText).join("");
  const resources = [
    ...listFiles(`${ANDROID_MAIN}/res`, /\.\w+$/).flatMap((file) =>
      findAll(file, /res\/([a-z]+)[^/]*\/(\w+)\./g),
    ),
    ...findAll(xml, /<(string|color|style) name="(\w+)"/g),
  ];
  const references = [
    // The template's drawable uses AppCompat's abc_ resources.
    ...findAll(xml, /@(\w+)\/(?!abc_)(\w+)/g),
    ...findAll(kotlin, /\bR\.(\w+)\.(\w+)/g),
  ];
  const manifestClasses = findAll(
    readText(`${ANDROID_MAIN}/AndroidManifest.xml`),
    /android:name="\.([\w.]+)"/g,
  );
  return [
    ...xmlFiles
      .filter((file) => XMLValidator.validate(readText(file)) !== true)
      .map((file) => `Invalid XML: ${file}`),
    ...listMissing("Android resource", references, (name) =>
      resources.includes(name),
    ),
    ...listMissing("manifest class", manifestClasses, (name) => {
      const file = `${KOTLIN_ROOT}/${name.replaceAll(".", "/")}.kt`;
      return (
        existsSync(file) &&
        readText(file).includes(`class ${path.parse(file).name} `)
      );
    }),
  ];
}

function checkXcodeProject(): string[] {
  const source = readText("ios/Wakelore.xcodeproj/project.pbxproj");
  const { objects } = parseOpenStep(source) as unknown as {
    objects: Record<string, XcodeObject>;
  };
  const listPaths = (id = ""): string[] => {
    const { children, fileRef, files, path: file = "" } = objects[id] ?? {};
    const childIds = fileRef ? [fileRef] : (children ?? files);
    return childIds?.flatMap(listPaths) ?? [path.join("ios", file)];
  };
  const builtFiles = Object.keys(objects)
    .filter((id) =>
      /^PBX(Sources|Resources)BuildPhase$/.test(objects[id]?.isa ?? ""),
    )
    .flatMap(listPaths);
  const settingFiles = [
    ...findAll(source, /(?:INFOPLIST_FILE|CODE_SIGN_ENTITLEMENTS) = (.+);/g),
    ...findAll(source, /\$SRCROOT\/(scripts\/[\w.-]+)/g),
  ].map((file) => `ios/${file}`);
  const expectedFiles = [
    ...listFiles(
      "ios/Wakelore",
      /\.(swift|mm|strings|storyboard|xcassets|xcprivacy)$/,
    ),
    ...listFiles("assets/fonts", /\.ttf$/),
    ...listFiles(`${ANDROID_MAIN}/res/raw`, /\.wav$/),
  ];
  const info = parsePlist(readText("ios/Wakelore/Info.plist")) as {
    UIAppFonts: string[];
    UILaunchStoryboardName: string;
  };
  const images = listFiles("ios/Wakelore", /Contents\.json$/).flatMap((file) =>
    findAll(readText(file), /"filename" : "(.+)"/g).map((image) =>
      path.join(path.dirname(file), image),
    ),
  );
  const isBundled = (name: string) =>
    builtFiles.some((file) => path.basename(file) === name);
  return [
    ...listMissing(
      "Xcode object",
      findAll(source, /\b([0-9A-F]{24})\b/g),
      (id) => id in objects,
    ),
    ...listMissing(
      "iOS file",
      [...builtFiles, ...settingFiles, ...images],
      existsSync,
    ),
    ...listMissing("Xcode build phase entry", expectedFiles, (file) =>
      builtFiles.includes(file),
    ),
    ...listMissing(
      "Info.plist resource",
      [...info.UIAppFonts, `${info.UILaunchStoryboardName}.storyboard`],
      isBundled,
    ),
  ];
}

const { dependencies } = JSON.parse(runNode("cli.js", "config"));
const problems = [
  ...checkAutolinking(dependencies),
  ...checkCodegen(),
  ...checkAndroidProject(),
  ...checkXcodeProject(),
];
console.log(problems.join("\n") || "The native projects are consistent.");
process.exitCode = problems.length > 0 ? 1 : 0;
