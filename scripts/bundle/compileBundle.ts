import {execFileSync} from 'node:child_process';
import {mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';

const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export interface BundleOutput {
  bytecodePath: string;
  sourceMapPath: string;
  assetDirectory: string;
}

function resolveHermesCompiler(): string {
  const compilerPath = HERMES_COMPILER_PATHS[process.platform];
  if (!compilerPath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  return require.resolve(`hermes-compiler/hermesc/${compilerPath}`);
}

/** Runs Metro and hermesc with the flags of the Gradle and Xcode release builds. */
export function compileBundle(
  projectDirectory: string,
  platform: 'android' | 'ios',
): BundleOutput {
  const outputDirectory = path.join(projectDirectory, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const output: BundleOutput = {
    bytecodePath: path.join(outputDirectory, 'index.hbc'),
    sourceMapPath: `${bundlePath}.map`,
    assetDirectory: path.join(outputDirectory, 'assets'),
  };
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(output.assetDirectory, {recursive: true});

  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${output.sourceMapPath}`,
      `--assets-dest=${output.assetDirectory}`,
    ],
    {cwd: projectDirectory, stdio: 'inherit'},
  );
  execFileSync(
    resolveHermesCompiler(),
    [
      '-emit-binary',
      '-O',
      '-output-source-map',
      '-w',
      `-out=${output.bytecodePath}`,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );
  return output;
}
