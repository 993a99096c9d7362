export const DEFAULT_METRO_PORT = 8081;

interface DevPorts {
  api: number;
  metro: number;
  printer: number;
}

/** The services sit beside Metro's port, so the app finds them from the address that served its bundle. */
export function getDevPorts(metroPort: number): DevPorts {
  return { api: metroPort - 1, metro: metroPort, printer: metroPort + 1 };
}
