import { formatNumber } from '../../utils/numbers';

export function formatLength(lengthM) {
  return `${formatNumber(lengthM, lengthM < 1 ? 2 : 1)} m`;
}

export function roundArea(areaM2) {
  return Number(areaM2.toFixed(1));
}

export function formatArea(areaM2) {
  return `${formatNumber(roundArea(areaM2))} m²`;
}

export function formatPlanSize({ widthM, heightM }) {
  return `${formatNumber(widthM)} × ${formatNumber(heightM)} m`;
}

export function formatVertexName({ vertexIndex }) {
  return `Corner ${vertexIndex + 1}`;
}

export function describePosition({ x, y }, { widthM, heightM }) {
  return `${formatLength(x * widthM)} across, ${formatLength(
    y * heightM,
  )} down`;
}
