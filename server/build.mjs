import {cp, readFile, rm} from 'node:fs/promises';
import {build} from 'esbuild';

const manifest = JSON.parse(await readFile('package.json', 'utf8'));

await rm('dist', {recursive: true, force: true});
const {metafile} = await build({
  entryPoints: {main: 'src/main.ts', admin: 'src/admin/main.ts'},
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  metafile: true,
  // The contract workspace is not published, so it is bundled.
  external: Object.keys(manifest.dependencies),
});
await cp('src/desk/views', 'dist/views', {recursive: true});
await cp('src/desk/assets', 'dist/assets', {recursive: true});

const toolingInputs = Object.keys(metafile.inputs).filter(input =>
  /^\.\.\/(dev|test|bench)\//.test(input),
);
if (toolingInputs.length > 0) {
  throw new Error(`The server build imports ${toolingInputs.join(', ')}`);
}
console.log('Built server/dist, with no input from dev/, test/ or bench/');
