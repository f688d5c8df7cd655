export const MEMBER = {
  login: 'sam',
  name: 'Sam Rivera',
  note: 'A member who upvotes and follows',
};

export const MAKER = {
  login: 'mara',
  name: 'Mara Okafor',
  note: 'A maker with a launch today',
};

export const MODERATOR = {
  login: 'noor',
  name: 'Noor Haddad',
  note: 'A moderator',
};

/** Who the local provider offers. It answers as the first unless one is picked. */
export const TEST_LOGINS = [MEMBER, MAKER, MODERATOR];
