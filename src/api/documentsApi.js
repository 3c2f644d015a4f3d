/** @typedef {{ path: string, fileName: string, mimeType: string }} DocumentSource */

/** @returns {DocumentSource} */
export function getReportSource({ id, code }) {
  return {
    path: `/work-orders/${id}/report`,
    fileName: `service-report-${code}.pdf`,
    mimeType: 'application/pdf',
  };
}

/**
 * @param {import('./schema').ExportType} exportType
 * @param {{ fromDate: string, toDate: string }} range Inclusive YYYY-MM-DD dates.
 * @returns {DocumentSource}
 */
export function getExportSource(exportType, { fromDate, toDate }) {
  return {
    path: `/exports/${exportType}?from=${fromDate}&to=${toDate}`,
    fileName: `${exportType}-${fromDate}-to-${toDate}.csv`,
    mimeType: 'text/csv',
  };
}
