/** The set-up instructions for each kind of hardware. */

import type { Device, MetricSuggestion, NewReading } from '@/core/api';
import type { TranslationKey } from '@/core/i18n';

import { isMachineState, listLikelyMetrics } from './metrics';

export const HARDWARE_KINDS = [
  'http',
  'thingsStack',
  'chirpstack',
  'ecowitt',
  'traccar',
  'osmand',
  'senml',
] as const;

export type HardwareKind = (typeof HARDWARE_KINDS)[number];

export interface SetupStep {
  textKey: TranslationKey;
  /** Values to copy into the settings of the hardware. */
  settings?: { labelKey: TranslationKey; value: string }[];
}

interface SetupContext {
  apiUrl: string;
  /** The token that the hardware sends, or a placeholder when it is no longer known. */
  token: string;
  sampleReading: NewReading;
}

function getSampleValue(metric: string): number {
  return isMachineState(metric) ? 1 : 20;
}

export function usesIntegrationToken(hardware: HardwareKind): boolean {
  return hardware === 'thingsStack' || hardware === 'chirpstack';
}

/** Returns a reading within the device's thresholds, so that the test command opens no alert. */
export function buildSampleReading(
  { type, series, thresholds: [threshold] }: Device,
  suggestions: MetricSuggestion[],
): NewReading {
  if (threshold) {
    const value = Math.min(
      Math.max(getSampleValue(threshold.metric), threshold.min ?? -Infinity),
      threshold.max ?? Infinity,
    );
    return { metric: threshold.metric, value, unit: threshold.unit || undefined };
  }
  const [{ metric, unit } = { metric: 'temperature', unit: '°C' }] = listLikelyMetrics(
    type,
    series,
    suggestions,
  );
  return {
    metric,
    value: series[0]?.latestValue ?? getSampleValue(metric),
    unit: unit || undefined,
  };
}

function quoteForShell(text: string): string {
  return `'${text.replaceAll("'", "'\\''")}'`;
}

export function buildCurlCommand({ apiUrl, token, sampleReading }: SetupContext): string {
  return [
    `curl ${apiUrl}/ingest`,
    `-H ${quoteForShell(`Authorization: Bearer ${token}`)}`,
    `-H 'Content-Type: application/json'`,
    `-d ${quoteForShell(JSON.stringify(sampleReading))}`,
  ].join(' ');
}

/** Returns the warning for a device whose settings do not suit `hardware`. */
export function findSetupWarning(
  hardware: HardwareKind,
  { devEui, speedUnit }: Device,
): TranslationKey | undefined {
  if (usesIntegrationToken(hardware) && devEui === null) {
    return 'iot.setup.needsDevEui';
  }
  if (hardware === 'osmand' && speedUnit !== 'metres_per_second') {
    return 'iot.setup.needsMetresPerSecond';
  }
  return hardware === 'traccar' && speedUnit !== 'knots' ? 'iot.setup.needsKnots' : undefined;
}

export function listSetupSteps(hardware: HardwareKind, context: SetupContext): SetupStep[] {
  const { apiUrl, token } = context;
  const buildUrlSetting = (path: string) =>
    ({ labelKey: 'iot.setup.url', value: `${apiUrl}/ingest${path}` }) as const;
  const authorizationStep: SetupStep = {
    textKey: 'iot.steps.authorization',
    settings: [{ labelKey: 'iot.setup.headerValue', value: `Bearer ${token}` }],
  };

  const stepsByHardware: Record<HardwareKind, SetupStep[]> = {
    http: [
      {
        textKey: 'iot.steps.httpTest',
        settings: [{ labelKey: 'iot.setup.command', value: buildCurlCommand(context) }],
      },
      { textKey: 'iot.steps.httpSend', settings: [buildUrlSetting('')] },
    ],
    thingsStack: [
      { textKey: 'iot.steps.codec' },
      { textKey: 'iot.steps.thingsStackWebhook', settings: [buildUrlSetting('/things-stack')] },
      authorizationStep,
    ],
    chirpstack: [
      { textKey: 'iot.steps.codec' },
      { textKey: 'iot.steps.chirpstackIntegration', settings: [buildUrlSetting('/chirpstack')] },
      authorizationStep,
    ],
    ecowitt: [
      {
        textKey: 'iot.steps.ecowittProxy',
        settings: [{ labelKey: 'iot.setup.url', value: apiUrl }],
      },
      { textKey: 'iot.steps.ecowittUpload' },
      {
        textKey: 'iot.steps.ecowittPath',
        settings: [{ labelKey: 'iot.setup.path', value: `/ingest/ecowitt/${token}` }],
      },
    ],
    traccar: [
      { textKey: 'iot.steps.traccarUrl', settings: [buildUrlSetting('/osmand')] },
      { textKey: 'iot.steps.traccarIdentifier' },
      { textKey: 'iot.steps.linkVehicle' },
    ],
    osmand: [
      {
        textKey: 'iot.steps.osmandUrl',
        settings: [buildUrlSetting(`/osmand?id=${token}&lat={0}&lon={1}&timestamp={2}&speed={5}`)],
      },
      { textKey: 'iot.steps.linkVehicle' },
    ],
    senml: [
      { textKey: 'iot.steps.senmlUrl', settings: [buildUrlSetting('/senml')] },
      authorizationStep,
    ],
  };
  return stepsByHardware[hardware];
}
