import { spawnSync } from 'node:child_process';

/** Runs `command` to completion and returns its standard error, where ffmpeg reports. */
export function runCommand(command: string, commandArguments: string[], input = ''): string {
  const { error, status, stderr } = spawnSync(command, commandArguments, {
    input,
    encoding: 'utf8',
  });
  if (error) {
    throw new Error(
      `Cannot run ${command}: ${error.message}. ` +
        'Rendering needs the Debian packages rhvoice, rhvoice-english and ffmpeg.',
    );
  }
  if (status !== 0) throw new Error(`${command} exited with status ${String(status)}:\n${stderr}`);
  return stderr;
}
