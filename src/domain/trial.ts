/** The number of entries that an account may create without an active subscription. */
export const TRIAL_ENTRY_LIMIT = 3;
