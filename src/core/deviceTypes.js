export const DEVICE_TYPES = {
  gas_meter: { label: 'Gas meter', icon: 'gauge' },
  thermo_hygrometer: { label: 'Thermo-hygrometer', icon: 'thermometer-water' },
  treatment_unit: { label: 'Treatment unit', icon: 'heat-wave' },
};
