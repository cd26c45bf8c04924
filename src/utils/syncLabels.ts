/** The mark on a row whose change has not reached the server. */
export const syncLabels = { pending: 'Pending', failed: 'Not saved' } as const;
