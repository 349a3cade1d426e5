import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import type {BundleOutput} from './compileBundle';

const BUDGET_BYTES = 8_200_000;
const ICON_FONT_MODULE =
  '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

interface ShippedSize {
  bytecodeBytes: number;
  assetBytes: number;
  /** Fonts that Gradle and Xcode package, which Metro's output does not hold. */
  fontBytes: number;
}

function measureDirectory(directory: string): number {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .map(entry => statSync(path.join(directory, entry)))
    .filter(stats => stats.isFile())
    .reduce((totalBytes, stats) => totalBytes + stats.size, 0);
}

export function measureShippedSize(
  projectDirectory: string,
  output: BundleOutput,
): ShippedSize {
  return {
    bytecodeBytes: statSync(output.bytecodePath).size,
    assetBytes: measureDirectory(output.assetDirectory),
    fontBytes:
      measureDirectory(path.join(projectDirectory, 'src/assets/fonts')) +
      statSync(require.resolve(ICON_FONT_MODULE)).size,
  };
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

export function formatShippedSize(size: ShippedSize): string {
  const totalBytes = size.bytecodeBytes + size.assetBytes + size.fontBytes;
  const comparison = totalBytes <= BUDGET_BYTES ? 'within' : 'OVER';
  return (
    `bytecode ${formatMegabytes(size.bytecodeBytes)}` +
    ` + assets ${formatMegabytes(size.assetBytes)}` +
    ` + fonts ${formatMegabytes(size.fontBytes)}` +
    ` = ${formatMegabytes(totalBytes)}` +
    ` (${comparison} the budget of ${formatMegabytes(BUDGET_BYTES)})`
  );
}
