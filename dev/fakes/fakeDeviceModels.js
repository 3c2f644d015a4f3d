// Fractions of the final value: a gas sensor takes some seconds to respond.
const RESPONSE_CURVE = [0.35, 0.55, 0.7, 0.82, 0.9, 0.95];
const NOISE_STEPS = [0, 1, 0, -1, 1, 0, -1, 0, 1, -1];

function getNoise(index) {
  return NOISE_STEPS[index % NOISE_STEPS.length];
}

function measureGas({ index, isStream, isAerated }) {
  const response = isStream ? RESPONSE_CURVE[index] ?? 1 : 1;
  const value = isAerated ? 0.1 : Math.round(412 * response) + getNoise(index);
  return [{ q: 'PH3', u: 'ppm', v: value }];
}

function measureClimate({ index }) {
  return [
    { q: 'temperature', u: '°C', v: 21.5 + getNoise(index) / 10 },
    { q: 'humidity', u: '%', v: 54 - getNoise(index) / 5 },
  ];
}

function measureOutlet({ index, profile }) {
  const value = (profile?.setpoint ?? 21.5) + getNoise(index) / 10;
  return [{ q: 'temperature', u: '°C', v: value }];
}

/** The devices of the demo branch. Each advertises its serial as its Bluetooth name. */
export const FAKE_DEVICE_MODELS = [
  {
    deviceType: 'gas_meter',
    serial: 'GM-20417',
    batteryPct: 78,
    listSamples: measureGas,
  },
  {
    deviceType: 'thermo_hygrometer',
    serial: 'TH-5521',
    batteryPct: 64,
    listSamples: measureClimate,
  },
  {
    deviceType: 'treatment_unit',
    serial: 'TU-0093',
    batteryPct: 92,
    listSamples: measureOutlet,
  },
];

export function formatQrCode({ deviceType, serial }) {
  return `DEV1|${deviceType}|${serial}|${serial}`;
}
