/** A lock that opens at once. Set `opens` to false for a user who cancels. */
export const deviceLock = {
  opens: true,
  unlock: async () => deviceLock.opens,
};
