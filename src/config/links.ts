export const LINK_PREFIX = 'pacefolk://';
