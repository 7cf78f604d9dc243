/**
 * A CDN may keep the response for a minute, but a device may not: its HTTP cache would hide a
 * failed refresh or a newly published dataset from the app.
 */
export const CACHE_IN_CDN_ONLY = 'public, max-age=0, s-maxage=60, must-revalidate';

export const CACHE_IMMUTABLE = 'public, max-age=31536000, immutable';
