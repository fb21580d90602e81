import ts from 'typescript';

import { findAll, listFiles, readText } from '@/dev/checks/project';

const KOTLIN_MODULES = 'modules/readback/android/src/main/java/app/readback/modules';
const SWIFT_MODULES = 'modules/readback/ios';
const wearProtocol = readText('watch/wearos/src/main/java/app/readback/wear/WatchProtocol.kt');
const watchOsProtocol = readText('watch/watchos/WatchProtocol.swift');

/** Returns the source text of a top-level TypeScript type, without comments. */
function readType(file: string, name: string): string {
  const source = ts.createSourceFile(file, readText(file), ts.ScriptTarget.Latest);
  const declaration = source.statements.find(
    (node) =>
      (ts.isInterfaceDeclaration(node) || ts.isTypeAliasDeclaration(node)) &&
      node.name.text === name,
  );
  if (!declaration) throw new Error(`${file} does not declare ${name}`);
  const printer = ts.createPrinter({ removeComments: true });
  return printer.printNode(ts.EmitHint.Unspecified, declaration, source);
}

/** Returns the text from `opening` to the end of its top-level Kotlin or Swift declaration. */
function readBlock(source: string, opening: string): string {
  const block = new RegExp(`${opening}[^]*?\\n(}|    \\))\\n`).exec(source)?.[0];
  if (!block) throw new Error(`No declaration starts with "${opening}"`);
  return block;
}

const listFields = (type: string): string[] => findAll(type, /^\s+(\w+)\??:/gm);
const listLiterals = (text: string): string[] => findAll(text, /['"](\w+)['"]/g);
const listSwiftFields = (block: string): string[] => findAll(block, /\b(?:let|var) (\w+):/g);
const readWatchType = (name: string): string => readType('platform/watchLink.ts', name);

describe('the watch protocol', () => {
  describe.each([
    ['WatchState', 'fun parseWatchState'],
    ['WatchMessage', 'private fun parseMessage'],
    ['WatchAlert', 'private fun parseAlert'],
  ])('%s', (typeName, kotlinParser) => {
    const expectedFields = listFields(readWatchType(typeName));

    it('has the same fields in Kotlin', () => {
      expect(listLiterals(readBlock(wearProtocol, kotlinParser))).toEqual(expectedFields);
    });

    it('has the same fields in Swift', () => {
      const block = readBlock(watchOsProtocol, `struct ${typeName}`);

      expect(listSwiftFields(block)).toEqual(expectedFields);
    });
  });

  it.each([
    ['AckState', 'WatchMessage'],
    ['AlertKind', 'WatchAlert'],
  ])('has the same %s values in all three languages', (enumName, typeName) => {
    const expectedValues = listLiterals(readWatchType(typeName));
    const swiftBlock = readBlock(watchOsProtocol, `enum ${enumName}`);

    expect(listLiterals(readBlock(wearProtocol, `enum class ${enumName}`))).toEqual(expectedValues);
    expect(findAll(swiftBlock, /(?:case|,) ([a-z]\w+)/g)).toEqual(expectedValues);
  });

  it('has the same event fields and types in Kotlin', () => {
    const type = readWatchType('WatchEvent');
    const block = readBlock(wearProtocol, 'class WatchEvent');

    expect(findAll(block, /put\("(\w+)"/g)).toEqual(listFields(type));
    expect(findAll(block, /WatchEvent\("(\w+)"/g)).toEqual(listLiterals(type));
  });

  it('has the same acknowledgement event in Swift', () => {
    const [ackType = ''] = readWatchType('WatchEvent').split('|');
    const block = readBlock(watchOsProtocol, 'struct AckEvent');

    expect(listSwiftFields(block)).toEqual(listFields(ackType));
    expect(findAll(watchOsProtocol, /type: "(\w+)"/g)).toEqual(listLiterals(ackType));
  });

  it('uses the same WatchConnectivity keys on the iPhone and the watch', () => {
    const keyPattern = /let ((?:state|event)Key = ".*")/g;
    const phoneKeys = findAll(readText(SWIFT_MODULES, 'WatchSession.swift'), keyPattern);

    expect(phoneKeys).toHaveLength(2);
    expect(findAll(readText('watch/watchos/PhoneSession.swift'), keyPattern)).toEqual(phoneKeys);
  });

  describe('the Data Layer paths', () => {
    const dataLayer = readText(listFiles('modules', 'DataLayer.kt')[0] ?? '');

    it('reach the listener of the watch', () => {
      const manifest = readText('watch/wearos/src/main/AndroidManifest.xml');

      expect(findAll(manifest, /android:path="(.*?)"/g)).toEqual(
        findAll(dataLayer, /STATE_PATH = "(.*)"/g),
      );
    });

    it('reach the listener of the phone', () => {
      const manifest = readText('modules/readback/android/src/main/AndroidManifest.xml');
      const [prefix = 'missing'] = findAll(manifest, /android:pathPrefix="(.*?)"/g);

      const paths = findAll(dataLayer, /_PATH\w* = "(.*)"/g);

      expect(paths.map((path) => path.startsWith(prefix))).toEqual([true, true, true]);
    });

    it('name the capability that the watch advertises', () => {
      const resources = readText('watch/wearos/src/main/res/values/wear.xml');

      expect(findAll(dataLayer, /WATCH_CAPABILITY = "(.*)"/g)).toEqual(
        findAll(resources, /<item>(.*)</g),
      );
    });
  });
});

describe('the native modules', () => {
  const bindings = readText('modules/readback/index.ts');
  const readBindingType = (name: string): string => readType('modules/readback/index.ts', name);

  it.each([
    ['AlertsModule', `${KOTLIN_MODULES}/AlertsModule.kt`],
    ['AlertsModule', `${SWIFT_MODULES}/AlertsModule.swift`],
    ['WatchLinkModule', `${KOTLIN_MODULES}/WatchLinkModule.kt`],
    ['WatchLinkModule', `${SWIFT_MODULES}/WatchLinkModule.swift`],
    ['ClockModule', `${KOTLIN_MODULES}/ClockModule.kt`],
    ['ClockModule', `${SWIFT_MODULES}/ClockModule.swift`],
    ['ConnectionModule', `${KOTLIN_MODULES}/ConnectionModule.kt`],
  ])('implement the name and functions of %s in %s', (typeName, file) => {
    const source = readText(file);
    const expectedFunctions = findAll(readBindingType(typeName), /^\s+(?!addListener)(\w+)\(/gm);
    const [moduleName] = findAll(source, /Name\("(\w+)"\)/g);

    expect(findAll(source, /Function\S*?\("(\w+)"\)/g)).toEqual(expectedFunctions);
    expect(bindings).toContain(`requireNativeModule<${typeName}>('${moduleName}')`);
  });

  it.each([
    ['AlertsModule', `${KOTLIN_MODULES}/AlertsModule.kt`],
    ['AlertsModule', `${SWIFT_MODULES}/AlertCenter.swift`],
    ['WatchLinkModule', `${KOTLIN_MODULES}/WatchLinkModule.kt`],
    ['WatchLinkModule', `${SWIFT_MODULES}/WatchSession.swift`],
  ])('send the events of %s from %s', (typeName, file) => {
    const eventPattern = /['"](on[A-Z]\w+)['"]/g;

    expect(findAll(readText(file), eventPattern)).toEqual(
      findAll(readBindingType(typeName), eventPattern),
    );
  });

  it.each([`${KOTLIN_MODULES}/AlertNotifications.kt`, `${SWIFT_MODULES}/AlertCenter.swift`])(
    'read the fields of a notification in %s',
    (file) => {
      expect(findAll(readText(file), /@Field var (\w+)/g)).toEqual(
        listFields(readType('platform/notifications.ts', 'LocalNotification')),
      );
    },
  );

  it('write the fields of a notification acknowledgement', () => {
    const expectedFields = listFields(readType('platform/notifications.ts', 'NotificationAck'));
    const kotlinSource = readText(KOTLIN_MODULES, 'AckQueue.kt');
    const swiftSource = readText(SWIFT_MODULES, 'AlertCenter.swift');

    expect(findAll(kotlinSource, /put\("(\w+)"/g)).toEqual(expectedFields);
    expect(listSwiftFields(readBlock(swiftSource, 'struct NotificationAck'))).toEqual(
      expectedFields,
    );
  });

  it.each([`${KOTLIN_MODULES}/WatchLinkModule.kt`, `${SWIFT_MODULES}/WatchSession.swift`])(
    'write the fields of a paired watch in %s',
    (file) => {
      expect(findAll(readText(file), /"(\w+)"(?: to |: )/g)).toEqual(
        listFields(readBindingType('NativePairedWatch')),
      );
    },
  );

  it('create an Android channel for each notification channel', () => {
    const source = readText(KOTLIN_MODULES, 'NotificationChannels.kt');

    expect(findAll(source, /(?<!CONNECTION)_CHANNEL = "(\w+)"/g)).toEqual(
      listLiterals(readType('platform/notifications.ts', 'NotificationChannel')),
    );
  });

  it('start the headless task that JavaScript registers', () => {
    const [taskName] = findAll(bindings, /TASK_NAME = '(\w+)'/g);

    expect(readText(KOTLIN_MODULES, 'ConnectionService.kt')).toContain(`TASK_NAME = "${taskName}"`);
  });
});

it.each(['watch/wearos', 'modules/readback/android'])('defines each string of %s', (directory) => {
  const sources = [...listFiles(directory, '.kt'), ...listFiles(directory, 'Manifest.xml')];
  const sourceText = sources.map((file) => readText(file)).join('');
  const strings = readText(directory, 'src/main/res/values/strings.xml');

  expect(findAll(sourceText, /(?:R\.string\.|@string\/)(\w+)/g)).toEqual(
    findAll(strings, /<string name="(\w+)"/g),
  );
});
