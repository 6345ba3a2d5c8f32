import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, statSync, symlinkSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets/images', 'modules', 'plugins'];

interface ExportMetadata {
  fileMetadata: { ios: { bundle: string; assets: { path: string; ext: string }[] } };
}

interface AutolinkingResult {
  modules: {
    modules: { class: string }[];
    appDelegateSubscribers: string[];
  }[];
  configuration: { buildFromSource: string[] };
}

/** Runs prebuild on a copy in `workDirectory`, which leaves the checkout's `ios/` untouched. */
export function generateIosDirectory(workDirectory: string): string {
  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, inputPath), path.join(workDirectory, inputPath), {
      recursive: true,
      filter: (sourcePath) => path.basename(sourcePath) !== '.build',
    });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(workDirectory, 'node_modules'));
  runBinary('expo', ['prebuild', '--platform', 'ios', '--no-install'], workDirectory);
  return path.join(workDirectory, 'ios');
}

export function exportBytecode(outputDirectory: string): {
  byteCount: number;
  assetHashes: string[];
} {
  const { bundle, assets } = exportBundle(outputDirectory, []);
  return {
    byteCount: statSync(path.join(outputDirectory, bundle)).size,
    assetHashes: assets.map((asset) => path.basename(asset.path)),
  };
}

/** A separate export, because `--source-maps` changes the size of the bytecode. */
export function exportSourcePaths(outputDirectory: string): string[] {
  const { bundle } = exportBundle(outputDirectory, ['--source-maps']);
  return (readJson(path.join(outputDirectory, `${bundle}.map`)) as { sources: string[] }).sources;
}

export function resolveAutolinking(): AutolinkingResult {
  const output = runBinary('expo-modules-autolinking', ['resolve', '-p', 'apple', '--json']);
  return JSON.parse(output) as AutolinkingResult;
}

function exportBundle(
  outputDirectory: string,
  options: string[],
): ExportMetadata['fileMetadata']['ios'] {
  runBinary('expo', ['export', '--platform', 'ios', '--output-dir', outputDirectory, ...options]);
  return (readJson(path.join(outputDirectory, 'metadata.json')) as ExportMetadata).fileMetadata.ios;
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function runBinary(name: string, commandArguments: string[], cwd = PROJECT_ROOT): string {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', name), commandArguments, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
