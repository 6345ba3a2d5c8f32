import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MODULES_DIRECTORY = path.resolve(__dirname, '../modules');

const ALLOWED_IMPORTS = [
  'DeviceActivity',
  'ExpoModulesCore',
  'FamilyControls',
  'Foundation',
  'ManagedSettings',
  'ManagedSettingsUI',
  'SwiftUI',
  'UIKit',
  'UserNotifications',
];

const RULES = [
  {
    subject: 'networking',
    pattern:
      /URLSession|URLRequest|URLConnection|URLComponents|URL\(string:|AsyncImage|CF(Socket|Stream)|\bsocket\(|getStreamsToHost|RemoteNotifications|Ubiquit|\w+:\/\//,
    examples: ['URLSession.shared', 'Data(contentsOf: URL(string: address)!)'],
  },
  {
    subject: 'reading the identity of a chosen app',
    pattern:
      /localizedDisplayName|bundleIdentifier|\.domain\b|FamilyActivityData|DeviceActivity(Data|Report)|(?<![\w.])Label\(/,
    examples: ['application.bundleIdentifier', 'category.localizedDisplayName', 'Label(token)'],
  },
  {
    subject: 'logging',
    pattern: /\b(print|debugPrint|dump|NSLog|os_log|Logger)\(|\blog\./,
    examples: ['print(application)', 'log.info(tokenRef)'],
  },
  {
    subject: 'an import outside the allowlist',
    pattern: new RegExp(`\\bimport (?!(${ALLOWED_IMPORTS.join('|')})$)`),
    examples: ['import Network', '  import CloudKit'],
  },
];

const sourceLines = readdirSync(MODULES_DIRECTORY, { recursive: true })
  .filter((filePath) => /^[^/]+\/ios\/.+\.swift$/.test(filePath))
  .flatMap((filePath) =>
    readFileSync(path.join(MODULES_DIRECTORY, filePath), 'utf8')
      .split('\n')
      .map((text) => ({ filePath, text })),
  );

test('scans the extensions and both local modules', () => {
  expect(sourceLines.map(({ filePath }) => path.basename(filePath))).toEqual(
    expect.arrayContaining([
      'ScreenTimeModule.swift',
      'ShieldConfigurationExtension.swift',
      'PrivacyCoverSubscriber.swift',
    ]),
  );
});

describe.each(RULES)('the rule against $subject', ({ pattern, examples }) => {
  test('holds in every Swift file that ships', () => {
    expect(sourceLines.filter(({ text }) => pattern.test(text))).toEqual([]);
  });

  test.each(examples)('detects %s', (example) => {
    expect(example).toMatch(pattern);
  });
});
