import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

type Platform = 'android' | 'ios';

export interface BundleReport {
  /** The source files in the bundle, relative to the project root with a leading slash. */
  modulePaths: string[];
  bytecodeBytes: number;
  assetBytes: number;
  /** The fonts that the expo-font config plugin embeds, which Metro does not export. */
  fontBytes: number;
  totalBytes: number;
}

/** The part of the export's metadata.json that lists each platform's files. */
interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

const PROJECT_ROOT = path.join(__dirname, '..');
const FONTS_DIRECTORY = path.join(PROJECT_ROOT, 'assets/fonts');

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function sumFileSizes(directory: string, relativePaths: string[]): number {
  return relativePaths
    .map((relativePath) => statSync(path.join(directory, relativePath)).size)
    .reduce((sum, size) => sum + size, 0);
}

function exportBundles(outputDirectory: string): void {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--source-maps', '--output-dir', outputDirectory],
    { cwd: PROJECT_ROOT, stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function readBundleReport(outputDirectory: string, platform: Platform): BundleReport {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  const { bundle, assets } = fileMetadata[platform];
  const sourceMap = readJson<{ sources: string[] }>(path.join(outputDirectory, `${bundle}.map`));
  const assetPaths = assets.map((asset) => asset.path);
  const fontFileNames = readdirSync(FONTS_DIRECTORY).filter((name) => name.endsWith('.ttf'));

  const bytecodeBytes = sumFileSizes(outputDirectory, [bundle]);
  const assetBytes = sumFileSizes(outputDirectory, assetPaths);
  const fontBytes = sumFileSizes(FONTS_DIRECTORY, fontFileNames);
  return {
    modulePaths: sourceMap.sources,
    bytecodeBytes,
    assetBytes,
    fontBytes,
    totalBytes: bytecodeBytes + assetBytes + fontBytes,
  };
}

/** Exports the production Hermes bundles to a temporary directory and measures them. */
export function measureProductionBundles(): Record<Platform, BundleReport> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'levelcup-export-'));
  try {
    exportBundles(outputDirectory);
    return {
      android: readBundleReport(outputDirectory, 'android'),
      ios: readBundleReport(outputDirectory, 'ios'),
    };
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

export function printBundleSizes(android: BundleReport): void {
  console.log(`Android bytecode: ${formatMegabytes(android.bytecodeBytes)}`);
  console.log(`Metro assets:     ${formatMegabytes(android.assetBytes)}`);
  console.log(`Embedded fonts:   ${formatMegabytes(android.fontBytes)}`);
  console.log(`Total:            ${formatMegabytes(android.totalBytes)}`);
}
