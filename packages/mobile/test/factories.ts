export const buildMe = (o = {}) => ({ id: '1', profile: { firstName: 'Jordan' }, ...o });
export const buildBadges = (o = {}) => ({ requests: 0, rides: 0, ...o });
