export const TEST_PASSWORD = 'tight-lines';

export const TEST_LOGINS = {
  owner: { email: 'sam@skiffbook.test', displayName: 'Sam Rivera' },
  guide: { email: 'alex@skiffbook.test', displayName: 'Alex Moreno' },
  mate: { email: 'jo@skiffbook.test', displayName: 'Jo Tran' },
  invitee: { email: 'casey@skiffbook.test', displayName: 'Casey Brooks' },
};
