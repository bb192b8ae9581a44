// Starts the whole development stack. Options: --reset drops the database first;
// --no-metro starts the server's processes only.
const {spawnSync} = require('node:child_process');
const {existsSync, readFileSync} = require('node:fs');
const {createServer} = require('node:net');
const path = require('node:path');
const concurrently = require('concurrently');
const {readPorts} = require('./ports');

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const VENV_BIN_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv/bin');
const ports = readPorts();

const env = {
  ...process.env,
  ...ports,
  PATH: `${VENV_BIN_DIRECTORY}${path.delimiter}${process.env.PATH}`,
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PYTHONUNBUFFERED: '1',
};

const exitWithMessage = message => {
  process.stderr.write(`${message}\n`);
  process.exit(1);
};

const isPortFree = port =>
  new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });

const checkPrerequisites = async hasMetro => {
  if (!existsSync(path.join(VENV_BIN_DIRECTORY, 'uvicorn'))) {
    exitWithMessage(
      "The server's packages are missing: run `poetry -C server install`.",
    );
  }
  const portNames = Object.keys(ports).filter(
    name => hasMetro || name !== 'METRO_PORT',
  );
  for (const name of portNames) {
    if (!(await isPortFree(Number(env[name])))) {
      exitWithMessage(`Port ${env[name]} is in use: free it, or set ${name}.`);
    }
  }
};

const runManagementCommand = (...commandArguments) => {
  const {status} = spawnSync('python', ['manage.py', ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
};

const listServerCommands = () => {
  const procfile = readFileSync(
    path.join(SERVER_DIRECTORY, 'Procfile'),
    'utf8',
  );
  const entries = procfile
    .trim()
    .split('\n')
    .map(line => line.split(': '));
  return [['standins', 'python -m dev.standins'], ...entries].map(
    ([name, command]) => ({
      name,
      command: `exec ${command}`,
      cwd: SERVER_DIRECTORY,
      env,
    }),
  );
};

const startStack = async () => {
  const hasMetro = !process.argv.includes('--no-metro');
  await checkPrerequisites(hasMetro);
  runManagementCommand(
    'prepare_database',
    ...(process.argv.includes('--reset') ? ['--reset'] : []),
  );
  runManagementCommand('seed_demo');

  const commands = listServerCommands();
  if (hasMetro) {
    commands.push({
      name: 'metro',
      command: `react-native start --config dev/metro.config.js --port ${env.METRO_PORT}`,
      env,
    });
    process.stdout.write(
      `Preview: http://localhost:${env.METRO_PORT}/preview\n` +
        'Sign in with any address, or with demo@weekvoice.example. The code is printed here.\n',
    );
  }
  await concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
  }).result;
};

startStack().catch(() => process.exit(1));
