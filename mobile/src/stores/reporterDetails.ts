/** Printed on the PDF export. They are never sent to the server. */
export interface ReporterDetails {
  name: string;
  address: string;
  phone: string;
}

export const emptyReporterDetails: ReporterDetails = { name: '', address: '', phone: '' };
