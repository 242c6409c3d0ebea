const login = (name) => ({ email: `${name}@example.com`, password: 'postlark-dev' });

/** The test logins. dev/README.md says what each account holds. */
export const LOGINS = {
  paid: login('paid'),
  member: login('member'),
  highBounces: login('high-bounces'),
  unlimited: login('unlimited'),
  free: login('free'),
  usedUp: login('used-up'),
};
