import {spawn, type SpawnOptionsWithoutStdio} from 'node:child_process';
import {once} from 'node:events';

/** Runs Node with `args` until its output matches `portPattern`, whose group is the port. */
export async function startChildServer(
  args: string[],
  options: SpawnOptionsWithoutStdio,
  portPattern: RegExp,
) {
  const child = spawn(process.execPath, args, options);
  const exit = once(child, 'exit');
  let output = '';
  child.stderr.on('data', chunk => (output += chunk));
  const port = await new Promise((resolve, reject) => {
    child.stdout.on('data', function findPort(chunk) {
      output += chunk;
      const match = portPattern.exec(output);
      if (match) {
        child.stdout.off('data', findPort);
        resolve(match[1]);
      }
    });
    child.on('close', () => reject(new Error(`The server exited: ${output}`)));
  });

  return {
    origin: `http://127.0.0.1:${port}`,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
