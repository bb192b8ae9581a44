const DEFAULT_PORTS = {
  API_PORT: 8000,
  STANDIN_PORT: 8090,
  SMTP_PORT: 8025,
  METRO_PORT: 8081,
};

/** Returns the stack's ports by environment variable name, each increased by `offset`. */
const readPorts = (offset = 0) =>
  Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([name, defaultPort]) => [
      name,
      String(Number(process.env[name] ?? defaultPort) + offset),
    ]),
  );

module.exports = {readPorts};
