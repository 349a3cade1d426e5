/** The sample data's reviewer of every region. */
export const REVIEWER_LOGIN = {
  username: 'reviewer',
  password: 'lutong-dev-desk',
};
