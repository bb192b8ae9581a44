import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {STACK_ENV} from './environment';

/** Runs `manage.py` against the stack under test, and returns its standard output. */
export const runManagementCommand = async (
  ...commandArguments: string[]
): Promise<string> => {
  const {stdout} = await promisify(execFile)(
    '.venv/bin/python',
    ['manage.py', ...commandArguments, '--settings=dev.settings'],
    {
      cwd: 'server',
      env: {...process.env, ...STACK_ENV},
    },
  );
  return stdout;
};
