/** Parses the Swift and compares its declarations with those that TypeScript uses. It checks no Swift types. */
import swiftLanguage from "@ast-grep/lang-swift";
import {
  Lang,
  parse,
  registerDynamicLanguage,
  type SgNode,
} from "@ast-grep/napi";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { palette } from "@/constants/theme";
import { selectionSchema, settingsSchema } from "@/lib/records";

registerDynamicLanguage({ swift: swiftLanguage });

const SWIFT_PATHS = ["modules", "targets"]
  .flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((path) =>
      join(directory, path),
    ),
  )
  .filter((path) => path.endsWith(".swift"));

const moduleSource = readSwift("ScreenTimeModule");
const declarationSource = readFileSync(
  "modules/screen-time/src/native-module.ts",
  "utf8",
);

function readSwift(name: string) {
  return readFileSync(
    SWIFT_PATHS.find((path) => path.endsWith(`/${name}.swift`)),
    "utf8",
  );
}

/** Returns the distinct first capture groups of `pattern`, sorted. Throws if there are none. */
function listCaptures(source: string, pattern: RegExp) {
  const captures = [...source.matchAll(pattern)].map((match) => match[1]);
  if (captures.length === 0) throw new Error(`${pattern} has no match.`);
  return [...new Set(captures)].sort();
}

/** The parser represents a missing token as a leaf without text. */
function listSyntaxErrorLines(node: SgNode): number[] {
  if (node.kind() === "ERROR" || (node.isLeaf() && node.text() === ""))
    return [node.range().start.line + 1];
  return node.children().flatMap(listSyntaxErrorLines);
}

function translateSwiftTypes(text: string) {
  return text
    .replace(/\b(Int|Double)\b/g, "number")
    .replace(/\bString\b/g, "string")
    .replace(/\bBool\b/g, "boolean")
    .replace(/\[(\w+)\]/g, "$1[]")
    .replaceAll("?", " | null");
}

function listInterfaceFields(path: string, name: string) {
  const root = parse(Lang.TypeScript, readFileSync(path, "utf8")).root();
  const declaration = root.find({
    rule: {
      kind: "interface_declaration",
      has: { field: "name", regex: `^${name}$` },
    },
  });
  return declaration
    .findAll({ rule: { kind: "property_signature" } })
    .map((node) => node.text().replace(/\?: (.+)/, ": $1 | null"))
    .sort();
}

test.each(SWIFT_PATHS)("%s has no syntax error", (path) => {
  expect(
    listSyntaxErrorLines(parse("swift", readFileSync(path, "utf8")).root()),
  ).toEqual([]);
});

test.each(["func run( {", "struct Plan {\n let name: String\n"])(
  "the syntax check rejects %j",
  (source) => {
    expect(listSyntaxErrorLines(parse("swift", source).root())).not.toEqual([]);
  },
);

test("the module name matches", () => {
  expect(listCaptures(moduleSource, /\bName\("(\w+)"\)/g)).toEqual(
    listCaptures(declarationSource, /requireNativeModule<\w+>\("(\w+)"\)/g),
  );
});

test("the functions and their parameters match", () => {
  const swiftSignatures = [
    ...moduleSource.matchAll(/AsyncFunction\("(\w+)"\) \{ \(([^)]*)\)/g),
  ].map(
    ([, name, parameters]) =>
      `${name}(${translateSwiftTypes(parameters.replace(", promise: Promise", ""))})`,
  );
  expect(swiftSignatures.sort()).toEqual(
    listCaptures(declarationSource, /(\w+\([^)]*\)): Promise/g),
  );
});

test.each([/Events\("(\w+)"/g, /sendEvent\("(\w+)"/g])(
  "the event names in %s match",
  (pattern) => {
    expect(listCaptures(moduleSource, pattern)).toEqual(
      listCaptures(declarationSource, /(\w+)\(event:/g),
    );
  },
);

test("the event's field matches", () => {
  expect(listCaptures(moduleSource, /sendEvent\("\w+", \["(\w+)"/g)).toEqual(
    listCaptures(declarationSource, /event: \{ (\w+):/g),
  );
});

test.each([
  ["LockPlan", "lib/lock-plan.ts"],
  ["PlanActivity", "lib/lock-plan.ts"],
  ["ActivityTime", "lib/lock-plan.ts"],
  ["LockOverride", "lib/lock-plan.ts"],
  ["MinuteRange", "lib/locked-week.ts"],
])("the fields of %s match", (name, path) => {
  const [body] = listCaptures(
    readSwift("LockPlan"),
    new RegExp(`struct ${name}:[^{]+\\{([^}]+)\\}`, "g"),
  );
  expect(listCaptures(translateSwiftTypes(body), /let (.+)/g)).toEqual(
    listInterfaceFields(path, name),
  );
});

test("the picker result has the selection's fields", () => {
  const expectedFields = Object.keys(selectionSchema.entries).filter(
    (field) => field !== "updatedAt",
  );
  expect(listCaptures(moduleSource, /^ +"(\w+)": /gm)).toEqual(
    expectedFields.sort(),
  );
});

test("the authorization statuses match", () => {
  expect(listCaptures(moduleSource, /: return "(\w+)"/g)).toEqual(
    [...settingsSchema.entries.authStatus.options].sort(),
  );
});

test("the error codes match", () => {
  const pattern = /"(ERR_\w+)"/g;
  expect(listCaptures(moduleSource + readSwift("ErrorCodes"), pattern)).toEqual(
    listCaptures(readFileSync("lib/screen-time.ts", "utf8"), pattern),
  );
});

test("the notification identifier matches", () => {
  expect(
    listCaptures(readSwift("ShieldActionExtension"), /identifier: "(.+?)"/g),
  ).toEqual(
    listCaptures(
      readFileSync("services/notifications.ts", "utf8"),
      /UNLOCK_NOTIFICATION_ID = "(.+?)"/g,
    ),
  );
});

test("the shield's colors are in the palette", () => {
  const colors = listCaptures(
    readSwift("ShieldConfigurationExtension"),
    /0x(\w{6})/g,
  ).map((rgb) => `#${rgb}`);
  expect(Object.values(palette)).toEqual(expect.arrayContaining(colors));
});

test.each([
  ["ShieldConfigurationExtension", 4],
  ["ShieldActionExtension", 3],
])("%s overrides all %i forms", (name, expectedCount) => {
  expect(listCaptures(readSwift(name), /override func ([^{]+)/g)).toHaveLength(
    expectedCount,
  );
});
