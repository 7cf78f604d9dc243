import type { Source } from '../../../domain/dataset/content';

/** The basemap ships with the app, so its credits do too. */
export const BASEMAP_SOURCES: Source[] = [
  {
    id: 'natural-earth',
    publisher: 'Natural Earth',
    title: 'Coasts, borders, lakes and rivers',
    release: 'simplified',
    licence: 'Public domain',
    licenceUrl: null,
    url: 'https://www.naturalearthdata.com',
    note: 'Borders are drawn as Natural Earth has them, and imply no view on any dispute.',
  },
  {
    id: 'geonames',
    publisher: 'GeoNames',
    title: 'Towns and cities',
    release: 'a selection',
    licence: 'CC BY 4.0',
    licenceUrl: 'https://creativecommons.org/licenses/by/4.0/',
    url: 'https://www.geonames.org',
    note: 'We changed the data: small places and city districts are left out.',
  },
];
