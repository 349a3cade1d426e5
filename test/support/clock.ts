/** A Friday. Every test starts at this instant on the server's clock. */
export const START_TIME = '2027-01-08T10:00:00+08:00';
export const TODAY = '2027-01-08';
