/** Each local service listens on a base port plus its offset. */
export const PORT_OFFSETS = {
  api: 0,
  phone: 1,
  preview: 2,
  inbox: 3,
  smtp: 4,
  weather: 5,
} as const;

export type ServiceName = keyof typeof PORT_OFFSETS;

export function getLocalUrl(basePort: number, service: ServiceName): string {
  return `http://127.0.0.1:${basePort + PORT_OFFSETS[service]}`;
}
