/** Every key starts with its resource's root, so invalidating a root refetches all queries of that resource. */
export const queryKeys = {
  user: ['user'],
  reports: ['reports'],
  reportList: ['reports', 'list'],
  getReportKey: (reportId: string) => ['reports', 'detail', reportId] as const,
  matches: ['matches'],
  notifications: ['notifications'],
  appeals: ['appeals'],
  offers: ['offers'],
  contactRequests: ['contactRequests'],
} as const;
