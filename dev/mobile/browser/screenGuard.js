/** A browser cannot block screenshots, so this only notes that it was asked to. */
export const screenGuard = {
  isRaised: false,
  async raise() {
    screenGuard.isRaised = true;
  },
  async lower() {
    screenGuard.isRaised = false;
  },
};
